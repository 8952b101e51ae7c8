import { createConnection, Socket } from 'node:net';

import { setUpSimulatedCameras, waitForEvent } from '../support/simulatedCamera';

const { startCamera, connectCamera } = setUpSimulatedCameras();

const DENIAL_MESSAGE = 'No route to host';
const isPermissionError = (error) => error.message === DENIAL_MESSAGE;
const openFailingSocket = (message) => new Socket().destroy(new Error(message));

/** Real sockets still deliver their events under this clock. */
function installFakeClock() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });
}

afterEach(() => jest.useRealTimers());

describe('connect', () => {
  test.each([
    ['A102381403', 'gen1'],
    ['B5143909630', 'gen2'],
    ['45142500380', 'gen2'],
  ])('identifies serial number %s as %s', async (serial, model) => {
    const { camera } = await startCamera({ serial });

    expect(await camera.connect()).toEqual({ serial, model });
  });

  test.each([
    ['another manufacturer', { manufacturer: 'Acme' }],
    ['an empty serial number', { serial: '' }],
    ['another protocol', { corruptsFrames: true }],
    ['4 GB of hardware info', { reportedSize: 0xffffffff }],
  ])('rejects a device with %s as unsupported', async (_, settings) => {
    const { camera } = await startCamera(settings);

    await expect(camera.connect()).rejects.toMatchObject({ code: 'unsupportedCamera' });
  });

  test('times out after 5 s on a camera that does not answer', async () => {
    installFakeClock();
    const { camera } = await startCamera({ isStalled: true });
    const handleError = jest.fn();
    camera.connect().catch(handleError);

    await jest.advanceTimersByTimeAsync(4_999);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'cameraTimeout' }));
  });

  test('reports a refused connection after one attempt', async () => {
    const openSocket = jest.fn(() => openFailingSocket('Connection refused'));
    const { camera } = await startCamera({}, { openSocket, isPermissionError });

    await expect(camera.connect()).rejects.toMatchObject({ code: 'cameraTimeout' });
    expect(openSocket).toHaveBeenCalledTimes(1);
  });

  test('succeeds when the event port is closed', async () => {
    const openSocket = jest
      .fn(() => openFailingSocket('Connection refused'))
      .mockImplementationOnce(createConnection);
    const { camera } = await connectCamera({}, { openSocket });

    expect(await camera.listRoll()).toHaveLength(5);
  });

  test('is cancelled by disconnect without affecting the next attempt', async () => {
    const { camera } = await startCamera();

    const firstAttempt = camera.connect();
    camera.disconnect();
    const secondAttempt = camera.connect();

    await expect(firstAttempt).rejects.toMatchObject({ code: 'cancelled' });
    expect(await secondAttempt).toMatchObject({ model: 'gen1' });
  });

  test('waits 2 s after a closed connection', async () => {
    installFakeClock();
    const openSocket = jest.fn(createConnection);
    const { camera } = await connectCamera({}, { openSocket, timing: { reconnectDelayMs: 2_000 } });
    camera.disconnect();
    openSocket.mockClear();

    const identity = camera.connect();
    await jest.advanceTimersByTimeAsync(1_999);
    expect(openSocket).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(await identity).toMatchObject({ model: 'gen1' });
  });
});

describe('the Local Network prompt of iOS', () => {
  test.each([
    ['fails', () => openFailingSocket(DENIAL_MESSAGE)],
    ['stalls', () => new Socket()],
  ])('lets Connect succeed if the socket %s and access is granted 8 s later', async (_, block) => {
    installFakeClock();
    const openSocket = jest.fn(block);
    const { camera, appState } = await startCamera(
      {},
      { openSocket, isPermissionError, timing: { reconnectDelayMs: 2_000 } },
    );

    const identity = camera.connect();
    await jest.advanceTimersByTimeAsync(300);
    appState.setActive(false);
    await jest.advanceTimersByTimeAsync(7_700);
    openSocket.mockImplementation(createConnection);
    appState.setActive(true);

    expect(await identity).toMatchObject({ model: 'gen1' });
  });

  test('is reported as denied when the retry is blocked too', async () => {
    const openSocket = jest.fn(() => openFailingSocket(DENIAL_MESSAGE));
    const { camera } = await startCamera({}, { openSocket, isPermissionError });

    await expect(camera.connect()).rejects.toMatchObject({ code: 'localNetworkDenied' });
    expect(openSocket).toHaveBeenCalledTimes(2);
  });
});

describe('the network binding', () => {
  test('is released by disconnect', async () => {
    const releaseNetwork = jest.fn();
    const { camera } = await connectCamera({}, { releaseNetwork });
    expect(releaseNetwork).not.toHaveBeenCalled();

    camera.disconnect();

    expect(releaseNetwork).toHaveBeenCalledTimes(1);
  });

  test('is released when the link drops', async () => {
    const releaseNetwork = jest.fn();
    const { camera, controls } = await connectCamera({}, { releaseNetwork });

    controls.dropConnection();
    await waitForEvent(camera.onDisconnect);

    expect(releaseNetwork).toHaveBeenCalledTimes(1);
  });

  test('is released after a failed connect', async () => {
    const releaseNetwork = jest.fn();
    const { camera } = await startCamera({ manufacturer: 'Acme' }, { releaseNetwork });

    await expect(camera.connect()).rejects.toThrow('Acme');

    expect(releaseNetwork).toHaveBeenCalledTimes(1);
  });
});

describe('an idle connection', () => {
  /** Counts battery queries once a list request has followed them through the socket. */
  async function countProbes({ camera, getRequests }, durationMs) {
    const initialCount = getRequests('queryBattery').length;
    await jest.advanceTimersByTimeAsync(durationMs);
    await camera.listRoll();
    return getRequests('queryBattery').length - initialCount;
  }

  test('queries the battery after 30 s to keep the Wi-Fi of the camera on', async () => {
    installFakeClock();
    const setup = await connectCamera({}, { timing: { silenceTimeoutMs: 60_000 } });

    expect(await countProbes(setup, 30_000)).toBe(1);
  });

  test('sends nothing while the app is inactive', async () => {
    installFakeClock();
    const setup = await connectCamera({ sendsEvents: false });

    setup.appState.setActive(false);

    expect(await countProbes(setup, 30_000)).toBe(0);
  });

  test('stays open without heartbeats while the camera answers a probe', async () => {
    installFakeClock();
    const setup = await connectCamera({ sendsEvents: false });

    expect(await countProbes(setup, 5_000)).toBe(1);
  });

  test('is reported as lost when a probe gets no reply for 20 s', async () => {
    installFakeClock();
    const { camera, controls } = await connectCamera();
    const disconnectError = waitForEvent(camera.onDisconnect);

    controls.configure({ isStalled: true });
    await jest.advanceTimersByTimeAsync(25_000);

    expect(await disconnectError).toMatchObject({ code: 'connectionLost' });
  });
});
