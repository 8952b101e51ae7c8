import { setUpSimulatedCameras } from '../support/simulatedCamera';

const { connectCamera } = setUpSimulatedCameras();

const SHORT_TIMEOUT = { timing: { shutterTimeoutMs: 20 } };

test('never resends a shutter command that produced no picture', async () => {
  const { camera, getRequests } = await connectCamera({ shutterTimesOut: true }, SHORT_TIMEOUT);

  await expect(camera.fireShutter()).rejects.toMatchObject({ code: 'shutterTimeout' });

  expect(getRequests('fireShutter')).toHaveLength(1);
});

test('finds the picture in the list when its event is missing at the timeout', async () => {
  const { camera, controls } = await connectCamera({ sendsEvents: false }, SHORT_TIMEOUT);

  expect(await camera.fireShutter()).toEqual({ id: controls.getRoll()[5].id });
});

test('polls the list after the event socket has closed', async () => {
  const timing = { shutterTimeoutMs: 3_600_000, shutterPollIntervalMs: 5 };
  const { camera, controls } = await connectCamera({}, { timing });
  controls.dropEventConnection();

  expect(await camera.fireShutter()).toEqual({ id: controls.getRoll()[5].id });
});

test('fires between two chunks of a download', async () => {
  const { camera, controls, photos } = await connectCamera();
  const write = jest.fn().mockImplementationOnce(() => camera.fireShutter());

  await camera.download(photos[0].id, () => {}, undefined, { offset: 0, write });

  expect(controls.getRoll()).toHaveLength(6);
});

test('stops waiting for the picture when the link drops', async () => {
  const { camera, controls, getRequests } = await connectCamera(
    { shutterTimesOut: true },
    { timing: { shutterTimeoutMs: 3_600_000 } },
  );
  const picture = camera.fireShutter();
  while (getRequests('fireShutter').length === 0) await camera.getBatteryLevel();

  controls.dropConnection();

  await expect(picture).rejects.toMatchObject({ code: 'connectionLost' });
});

test('fires on a gen1 camera that sends no list', async () => {
  const { camera, controls } = await connectCamera({ listFault: 'empty' });

  expect(await camera.fireShutter()).toEqual({ id: controls.getRoll()[5].id });
});

test('sends no shutter command to a gen2 camera without a valid list', async () => {
  const { camera, getRequests } = await connectCamera({ model: 'gen2', listFault: 'empty' });

  await expect(camera.fireShutter()).rejects.toMatchObject({ code: 'ambiguousRoll' });

  expect(getRequests('fireShutter')).toEqual([]);
});

test('fires after an earlier list was truncated', async () => {
  const { camera, controls } = await connectCamera({ listFault: 'truncated' });
  await Promise.allSettled([camera.listRoll()]);
  controls.configure({ listFault: null });

  await camera.fireShutter();

  expect(controls.getRoll()).toHaveLength(6);
});
