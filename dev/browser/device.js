const SETTINGS = {
  isOnWifi: { label: 'Network', options: { 'Wi-Fi': true, Cellular: false } },
  allowsPhotoLibrary: { label: 'Photo library', options: { Allowed: true, Denied: false } },
  freeBytes: { label: 'Free space', options: { '64 GB': 64e9, '10 MB': 10e6 } },
};

/** Creates the mutable state of the simulated phone. Each setting starts at its first option. */
export function createDevice() {
  return Object.fromEntries(
    Object.entries(SETTINGS).map(([key, { options }]) => [key, Object.values(options)[0]]),
  );
}

export function describeDeviceControls(device) {
  return Object.entries(SETTINGS).map(([key, control]) => ({
    ...control,
    select: (value) => Object.assign(device, { [key]: value }),
  }));
}
