import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fetchPrice } from '../../workflows/price';
import { createTestServices } from '../support/createTestServices';
import { cachePro, importRollPhotos } from '../support/library';
import { layOutPicture, openEditor, pressControl, renderApp } from '../support/renderApp';

const BENEFIT = 'Unlimited imports';

let services;
let store;

async function openPaywall() {
  await renderApp(services);
  await pressControl('Settings');
  await pressControl('Get Pro');
  await screen.findByRole('button', { name: 'Close' });
}

async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  // One act() delivers both presses before the next render.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

async function expectProInSettings() {
  expect(await screen.findByText(/^Renews on/)).toBeOnTheScreen();
  expect(screen.queryByText(BENEFIT)).toBeNull();
}

beforeEach(async () => {
  services = await createTestServices();
  store = services.entitlements.controls;
});

describe('price', () => {
  test('comes from the store, with the period and the renewal terms', async () => {
    await openPaywall();

    expect(await screen.findByText('€19.99')).toBeOnTheScreen();
    expect(screen.getByText('per year')).toBeOnTheScreen();
    expect(screen.getByText(/Renews automatically/)).toBeOnTheScreen();
  });

  test('must be known before Subscribe is enabled', async () => {
    store.holdCall('getPrice');

    await openPaywall();

    expect(screen.getByText('Getting the price…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('comes from the cache, with an explanation, when the store is unreachable', async () => {
    await fetchPrice(services);
    store.setReachable(false);

    await openPaywall();

    expect(await screen.findByText('Can’t reach the store')).toBeOnTheScreen();
    expect(await screen.findByText('€19.99')).toBeOnTheScreen();
  });

  test.each([
    ['on Try again', () => pressControl('Try again')],
    ['when the app returns to the foreground', () => services.appState.setActive(true)],
  ])('is fetched again %s', async (_, triggerFetch) => {
    store.setReachable(false);
    await openPaywall();
    await screen.findByText('Can’t reach the store');

    store.setReachable(true);
    await triggerFetch();

    expect(await screen.findByText('€19.99')).toBeOnTheScreen();
    expect(screen.queryByText('Can’t reach the store')).toBeNull();
  });
});

describe('purchase', () => {
  test('closes the Paywall with Pro', async () => {
    await openPaywall();

    await pressControl('Subscribe');

    await expectProInSettings();
  });

  test('starts once on a double tap', async () => {
    store.holdCall('purchase');
    const purchase = jest.spyOn(services.entitlements, 'purchase');
    await openPaywall();

    await doubleTapButton('Subscribe');

    expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The store declined the purchase'],
    ['pending', 'Your purchase is pending'],
  ])('leaves the user on the Paywall when %s', async (outcome, expectedTitle) => {
    store.setPurchaseOutcome(outcome);
    await openPaywall();

    await pressControl('Subscribe');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('closes the Paywall when it is approved later', async () => {
    store.setPurchaseOutcome('pending');
    await openPaywall();
    await pressControl('Subscribe');
    await screen.findByText('Your purchase is pending');

    store.approvePendingPurchase();

    await expectProInSettings();
  });
});

describe('Restore', () => {
  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('closes the Paywall when it finds a subscription', async () => {
    store.holdCall('verify');
    store.grantPro();
    await openPaywall();

    await pressControl('Restore');

    await expectProInSettings();
  });
});

test.each([
  ['Terms of Use', 'Cancelling and refunds'],
  ['Privacy', 'What stays on your phone'],
])('opens %s offline', async (linkName, expectedHeading) => {
  store.setReachable(false);
  await openPaywall();

  await pressControl(linkName, 'link');

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});

test('opens once on a double tap', async () => {
  await renderApp(services);
  await pressControl('Settings');

  await doubleTapButton('Get Pro');

  expect(await screen.findAllByText(BENEFIT, { includeHiddenElements: true })).toHaveLength(1);
});

test('returns to the previous screen on a double tap of Close', async () => {
  await openPaywall();

  await doubleTapButton('Close');

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

describe('a blocked import', () => {
  let download;

  beforeEach(async () => {
    await importRollPhotos(services, 3);
    await services.camera.disconnect();
    download = jest.spyOn(services.camera, 'download');
    await renderApp(services);
    await pressControl('Connect');
    await screen.findByText(/^Join your camera/);
    await pressControl('Connect');
    fireEvent.press((await screen.findAllByLabelText(/, Camera$/))[0]);
    await doubleTapButton('Import');
    await screen.findByText(/You’ve used your 3 free imports/);
  });

  test('resumes once after a purchase', async () => {
    await pressControl('Subscribe');

    expect(await screen.findByRole('button', { name: 'Export Photo' })).toBeOnTheScreen();
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('does not start when the Paywall is closed', async () => {
    await pressControl('Close');

    await screen.findByRole('button', { name: 'Import', disabled: false });
    expect(download).not.toHaveBeenCalled();
  });
});

describe('after a lapse', () => {
  beforeEach(async () => {
    await cachePro(services);
    await importRollPhotos(services, 1);
    await cachePro(services, Date.now() - 1);
    await renderApp(services);
    await openEditor();
  });

  test('a blocked photo export resumes after a purchase', async () => {
    await pressControl('Export Photo');
    await screen.findByText(/Exporting this photo needs Pro/);

    await pressControl('Subscribe');

    await waitFor(() => expect(services.mediaLibrary.savedFiles).toHaveLength(1));
  });

  test('a blocked photo export saves nothing when the Paywall is closed', async () => {
    await pressControl('Export Photo');
    await screen.findByText(BENEFIT);

    await pressControl('Close');

    await screen.findByRole('button', { name: 'Export Photo', disabled: false });
    expect(services.mediaLibrary.savedFiles).toEqual([]);
  });

  test('a blocked render resumes after a purchase', async () => {
    await pressControl('Animate');
    await layOutPicture();
    await pressControl(/^Render/);

    await pressControl('Subscribe');

    expect(await screen.findByRole('button', { name: 'Save to library' })).toBeOnTheScreen();
  });
});
