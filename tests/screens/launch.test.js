import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import App from '../../App';
import { SCHEMA_VERSION } from '../../database/migrations';
import { mockBackButton } from '../support/animateScreen';
import { createTestServices, createUnopenedServices } from '../support/createTestServices';
import { connectAndSync } from '../support/library';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('../../screens/SettingsScreen', () => () => {
  throw new Error('SettingsScreen failed to render');
});

afterEach(() => jest.restoreAllMocks());

test('a database that cannot be opened shows a message, and Try again opens it', async () => {
  const services = await createUnopenedServices();
  jest.spyOn(services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App services={services} />);
  expect(await screen.findByText('Can’t open your library')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByText('No photos yet.')).toBeOnTheScreen();
});

test('a database of a newer version asks for an update and offers no retry', async () => {
  const services = await createUnopenedServices();
  const connection = await services.sqlite.openDatabase();
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  render(<App services={services} />);

  expect(await screen.findByText('Update Refocal')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

test('a render error shows the error boundary, and Try again returns to Gallery', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp();
  await pressControl('Settings');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByText('No photos yet.')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button ends a Gallery selection', async () => {
    const pressBackButton = mockBackButton();
    const services = await createTestServices();
    await connectAndSync(services);
    services.camera.disconnect();
    await renderApp(services);
    await pressControl('Select photos');
    expect(screen.getByText('0 selected')).toBeOnTheScreen();

    await pressBackButton();

    expect(screen.queryByText('0 selected')).not.toBeOnTheScreen();
  });
}
