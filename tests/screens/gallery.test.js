import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createPickedFile, createTestServices } from '../support/createTestServices';
import { cachePro, connectAndSync, importRollPhotos } from '../support/library';
import { connectCamera, expectElementCount, pressControl, renderApp } from '../support/renderApp';

async function expectBadgeCount(badge, count) {
  await expectElementCount(() => screen.queryAllByText(badge), count);
}

async function selectTiles(tileCount) {
  await pressControl('Select photos');
  for (let index = 0; index < tileCount; index++) {
    fireEvent.press(screen.getAllByTestId('photo-tile')[index]);
  }
}

async function startQueue(photoCount, cameraSettings = {}) {
  const services = await renderApp();
  await connectCamera();
  services.camera.controls.configure(cameraSettings);
  await selectTiles(photoCount);
  await pressControl(`Import ${photoCount} photos`);
  return services;
}

async function pickFiles(services, pickedFiles) {
  services.documentPicker.nextFiles = pickedFiles;
  await pressControl('Import from Files');
}

async function createRollFile(services, name) {
  const [photo] = await services.camera.controls.getRoll();
  return createPickedFile(name, await photo.readBytes());
}

async function countMountedTiles(rollLength) {
  const services = await createTestServices();
  const capturedAt = '2026-06-01T12:00:00.000Z';
  services.camera.listRoll = async () =>
    Array.from({ length: rollLength }, (_, index) => ({
      id: `id-${index}`,
      name: `IMG_${index}`,
      capturedAt,
    }));
  await connectAndSync(services);
  services.camera.disconnect();
  await renderApp(services);
  const tileCount = (await screen.findAllByTestId('photo-tile')).length;
  screen.unmount();
  return tileCount;
}

test('a fresh install shows the empty message and three free imports', async () => {
  await renderApp();

  expect(await screen.findByText('No photos yet.')).toBeOnTheScreen();
  expect(screen.getByText("Join your camera's Wi-Fi and tap Connect.")).toBeOnTheScreen();
  expect(screen.getByText('free imports left: 3/3')).toBeOnTheScreen();
});

test('Pro replaces the free-import counter', async () => {
  const services = await createTestServices();
  await cachePro(services);
  await renderApp(services);

  expect(await screen.findByText('Pro')).toBeOnTheScreen();
  expect(screen.queryByText(/free imports left/)).toBeNull();
});

test('a photo that was deleted on the camera changes its badge at the next sync', async () => {
  const services = await createTestServices();
  const [photo] = await importRollPhotos(services, 1);
  services.camera.disconnect();
  await services.camera.controls.deletePhoto(photo.cameraFileId);
  await renderApp(services);

  await connectCamera();

  await expectBadgeCount('Deleted from camera', 1);
});

test('mounts as many tiles for a roll of 4,000 as for a roll of 400', async () => {
  expect(await countMountedTiles(4000)).toBe(await countMountedTiles(400));
});

test('a tile whose file is missing is rendered again', async () => {
  const services = await createTestServices();
  await importRollPhotos(services, 1);
  services.camera.disconnect();
  const { files } = await renderApp(services);
  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  await files.remove('thumbnails');

  fireEvent(image, 'error');

  expect(screen.UNSAFE_queryAllByProps({ name: 'eye-off-outline' })).not.toHaveLength(0);
  await waitFor(() => expect(files.listAllPaths('thumbnails/')).toHaveLength(1));
});

test('a long press starts a selection with that photo', async () => {
  await renderApp();
  await connectCamera();

  fireEvent(screen.getAllByTestId('photo-tile')[0], 'longPress');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('deleting a selection returns its photos to the Camera badge', async () => {
  const services = await createTestServices();
  await importRollPhotos(services, 2);
  await renderApp(services);
  await selectTiles(3);

  await pressControl('Delete');
  await screen.findByText('Delete 2 photos from this phone?');
  await pressControl('Delete');

  await expectBadgeCount('Camera', 5);
});

describe('the import queue', () => {
  test('shows its position while it runs', async () => {
    await startQueue(2, { holdAtFraction: 0.5 });

    expect(await screen.findByText('Importing 1 of 2')).toBeOnTheScreen();
  });

  test('imports the photos beyond the quota after a purchase', async () => {
    await startQueue(5);

    await pressControl('Subscribe');

    await expectBadgeCount('Phone', 5);
  });

  test('keeps the photos beyond the quota when the Paywall is closed', async () => {
    await startQueue(5);

    await pressControl('Close');

    expect(await screen.findByText('2 photos are waiting')).toBeOnTheScreen();
  });

  test('retries failed photos from its summary', async () => {
    const services = await startQueue(2, { corruptsDownload: true });
    await pressControl('Details');
    services.camera.controls.configure({ corruptsDownload: false });

    await pressControl('Try again');

    await expectBadgeCount('Phone', 2);
  });
});

describe('a queue that waits for another camera', () => {
  async function switchCamera() {
    const services = await startQueue(2, { holdAtFraction: 0.5 });
    await screen.findByText('Importing 1 of 2');
    services.camera.controls.configure({ serial: 'A999999999' });
    await screen.findByText('Import paused');
    await services.camera.connect();
    return services;
  }

  test('says so', async () => {
    await switchCamera();

    expect(await screen.findByText(/^Another camera is connected/)).toBeOnTheScreen();
  });

  test('reports a file that is refused meanwhile, and keeps waiting', async () => {
    const services = await switchCamera();

    await pickFiles(services, [createPickedFile('holiday.jpg', new Uint8Array(500))]);
    await screen.findByText('holiday.jpg');
    await pressControl('Done');

    expect(await screen.findByText('Import paused')).toBeOnTheScreen();
  });
});

describe('Import from Files', () => {
  test('confirms an import in which every file is new', async () => {
    const services = await renderApp();

    await pickFiles(services, [await createRollFile(services, 'IMG_0001.LFP')]);

    expect(await screen.findByText('1 photo imported')).toBeOnTheScreen();
  });

  test('summarises imported, duplicate and refused files', async () => {
    const services = await renderApp();

    await pickFiles(services, [
      await createRollFile(services, 'first.lfp'),
      await createRollFile(services, 'copy.lfp'),
      createPickedFile('holiday.jpg', new Uint8Array(500).fill(0xff)),
    ]);

    expect(await screen.findByText('1 photo was already on this phone')).toBeOnTheScreen();
    expect(screen.getByText('1 photo imported')).toBeOnTheScreen();
    expect(screen.getByText('holiday.jpg')).toBeOnTheScreen();
  });
});
