const NO_CAMERA_FAULT = {
  connectErrorCode: null,
  listErrorCode: null,
  failsThumbnails: false,
  dropAtFraction: null,
  dropCount: Infinity,
  corruptsDownload: false,
  shutterRefusal: null,
  shutterTimesOut: false,
};

const CAMERA_FAULTS = {
  None: {},
  'Connect times out': { connectErrorCode: 'cameraTimeout' },
  'Unsupported model': { connectErrorCode: 'unsupportedCamera' },
  'Local network denied': { connectErrorCode: 'localNetworkDenied' },
  'Incomplete roll': { listErrorCode: 'incompleteRoll' },
  'Thumbnails fail': { failsThumbnails: true },
  'Link drops at 50 % once': { dropAtFraction: 0.5, dropCount: 1 },
  'Link drops at 50 % always': { dropAtFraction: 0.5 },
  'Corrupt download': { corruptsDownload: true },
  'Card full': { shutterRefusal: 'Card full' },
  'Shutter times out': { shutterTimesOut: true },
};

/**
 * Describes the controls of the fake camera and store. A control is a choice,
 * `{ label, options, select(value) }`, or an action, `{ label, run() }`.
 */
export function describeFakeControls({ camera, entitlements }) {
  return {
    Camera: describeCameraControls(camera.controls),
    Store: describeStoreControls(entitlements.controls),
  };
}

function describeCameraControls(camera) {
  async function deleteNewestPhoto() {
    const roll = await camera.getRoll();
    await camera.deletePhoto(roll.at(-1)?.id);
  }

  return [
    {
      label: 'Fault',
      options: CAMERA_FAULTS,
      select: (fault) => camera.configure({ ...NO_CAMERA_FAULT, ...fault }),
    },
    { label: 'Switch to first generation', run: () => camera.configure({ model: 'gen1' }) },
    { label: 'Switch to Illum', run: () => camera.configure({ model: 'gen2' }) },
    { label: 'Take a photo', run: camera.pressShutter },
    { label: 'Delete the newest photo', run: deleteNewestPhoto },
    { label: 'Drop the connection', run: camera.dropConnection },
  ];
}

function describeStoreControls(store) {
  return [
    {
      label: 'Purchase',
      options: {
        Succeeds: 'purchased',
        Cancelled: 'cancelled',
        Refused: 'refused',
        Pending: 'pending',
      },
      select: store.setPurchaseOutcome,
    },
    { label: 'Reachable', options: { Yes: true, No: false }, select: store.setReachable },
    { label: 'Grant Pro', run: store.grantPro },
    { label: 'Expire Pro', run: store.expirePro },
    { label: 'Suspend Pro', run: store.suspendPro },
    { label: 'Approve the pending purchase', run: store.approvePendingPurchase },
  ];
}
