import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestServices } from '../support/createTestServices';
import { importRollPhotos } from '../support/library';
import { connectCamera, pressControl, renderApp } from '../support/renderApp';

async function openDetail({ importedCount = 0, model = 'gen1', ...cameraSettings } = {}) {
  const services = await createTestServices();
  services.camera.controls.configure({ model });
  await importRollPhotos(services, importedCount);
  services.camera.disconnect();
  await renderApp(services);
  await connectCamera();
  services.camera.controls.configure(cameraSettings);
  fireEvent.press(screen.getAllByLabelText(/, Camera$/)[0]);
  await screen.findByText('Taken');
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('names the camera model', async () => {
  await openDetail();

  expect(screen.getByText('Lytro (first generation)')).toBeOnTheScreen();
});

test('shows an Illum photo in portrait orientation uncropped', async () => {
  await openDetail({ model: 'gen2' });
  const preview = screen.getByTestId('camera-preview');
  const image = await waitFor(() => preview.findByType(Image));

  fireEvent(image, 'load', { source: { width: 250, height: 360 } });

  expect(preview).toHaveStyle({ aspectRatio: 250 / 360 });
});

test('a finished import opens the Editor', async () => {
  await openDetail();

  await pressControl('Import');

  expect(await screen.findByText('Export Photo')).toBeOnTheScreen();
});

test('shows the progress of the download', async () => {
  await openDetail({ holdAtFraction: 0.5 });

  await pressControl('Import');

  await waitFor(() =>
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 }),
  );
});

test('Cancel returns to the Import button', async () => {
  await openDetail({ holdAtFraction: 0.5 });
  await pressControl('Import');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);

  await pressControl('Cancel');

  expect(await screen.findByText('Import')).toBeOnTheScreen();
});

test('the second tap of a double tap on Import does not cancel it', async () => {
  await openDetail({ holdAtFraction: 0.5 });
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  await pressControl('Import');
  await pressControl('Cancel');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('reports too little storage', async () => {
  const services = await openDetail();
  services.files.getFreeBytes = async () => 1000;

  await pressControl('Import');

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
});

test('offers Connect once the camera is disconnected', async () => {
  const services = await openDetail();

  services.camera.disconnect();

  expect(await screen.findByText('Connect to import')).toBeOnTheScreen();
});

test('explains that the photo was deleted on the camera meanwhile', async () => {
  const { controls } = (await openDetail()).camera;

  for (const { id } of await controls.getRoll()) await controls.deletePhoto(id);

  expect(await screen.findByText('No longer on the camera')).toBeOnTheScreen();
});

test('without free imports the Paywall opens and no download starts', async () => {
  const services = await openDetail({ importedCount: 3 });
  const download = jest.spyOn(services.camera, 'download');

  await pressControl('Import');

  expect(await screen.findByText('Subscribe')).toBeOnTheScreen();
  expect(download).not.toHaveBeenCalled();
});

test('a blocked import resumes after a purchase', async () => {
  await openDetail({ importedCount: 3 });
  await pressControl('Import');

  await pressControl('Subscribe');

  expect(await screen.findByText('Export Photo')).toBeOnTheScreen();
});

test("offers Connect after a purchase made away from the camera's Wi-Fi", async () => {
  const { camera } = await openDetail({ importedCount: 3 });
  await pressControl('Import');
  await screen.findByText('Subscribe');
  camera.controls.dropConnection();
  await pressControl('Subscribe');

  await pressControl('Connect to import');
  await pressControl('Connect');

  expect(await screen.findByText('Export Photo')).toBeOnTheScreen();
});
