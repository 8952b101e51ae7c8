import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { setSetting } from '../../database/settings';
import { createTranslator } from '../../locales/createTranslator';
import { findLanguage } from '../../locales/languages';
import { adaptNativeStore } from '../../modules/store-billing/adaptNativeStore';
import { createTestServices } from '../support/createTestServices';
import { cachePro, connectAndSync, importRollPhotos } from '../support/library';
import { createNativeStore, createPlaySubscription } from '../support/nativeStore';
import { pressControl, renderApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: jest.fn(),
}));

const EXPIRES_AT_MS = new Date(2099, 0, 3).getTime();

let services;
let store;

async function openSettings() {
  await renderApp(services);
  await pressControl('Settings');
}

beforeEach(async () => {
  useLocales.mockReturnValue([{ languageTag: 'en-US' }]);
  services = await createTestServices();
  store = services.entitlements.controls;
});

describe('subscription status', () => {
  test('is the free plan with the counter before a purchase', async () => {
    await importRollPhotos(services, 1);

    await openSettings();

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
    expect(screen.getByText('free imports left: 2/3')).toBeOnTheScreen();
  });

  test.each([
    [true, 'Renews on 3 January 2099'],
    [false, 'Ends on 3 January 2099'],
  ])("shows the App Store's date when willRenew is %s", async (willRenew, expectedText) => {
    store.grantPro({ expiresAtMs: EXPIRES_AT_MS, willRenew });

    await openSettings();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows no date for a Play subscription', async () => {
    const nativeStore = createNativeStore();
    const subscriptions = [createPlaySubscription()];
    nativeStore.querySubscriptions.mockResolvedValue({ subscriptions, isConfirmed: true });
    services.entitlements = adaptNativeStore(nativeStore, 'pro');

    await openSettings();

    expect(await screen.findByText('Renews automatically')).toBeOnTheScreen();
  });

  test('comes from the cache while the verification at launch hangs', async () => {
    await cachePro(services);
    store.holdCall('verify');

    await openSettings();

    expect(await screen.findByText('Refocal Pro')).toBeOnTheScreen();
  });

  test.each([
    ['expirePro', 'Pro has expired'],
    ['suspendPro', 'Payment problem'],
  ])('follows %s in the store while the app is open', async (controlName, expectedText) => {
    store.grantPro();
    await openSettings();
    await screen.findByText('Refocal Pro');

    store[controlName]();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('expires offline when proExpiresAt passes while the app is open', async () => {
    await openSettings();
    const nowMs = Date.now();
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    store.grantPro({ expiresAtMs: nowMs + 100 });
    await screen.findByText('Refocal Pro');
    store.setReachable(false);

    getTime.mockRestore();

    expect(await screen.findByText('Pro has expired')).toBeOnTheScreen();
  });
});

test("Manage subscription opens the store's page", async () => {
  const manage = jest.spyOn(services.entitlements, 'manage');
  await openSettings();

  await pressControl('Manage subscription');

  expect(manage).toHaveBeenCalledTimes(1);
});

test.each([
  ['Nothing to restore', () => store.expirePro()],
  ['Refocal Pro is active', () => store.grantPro()],
  ['Can’t reach the store', () => store.setReachable(false)],
])('Restore can report "%s"', async (expectedTitle, configureStore) => {
  configureStore();
  await openSettings();

  await pressControl('Restore');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('shows the version of the app configuration', async () => {
  Constants.expoConfig.version = '1.2.3';

  await openSettings();

  expect(await screen.findByText('Refocal 1.2.3')).toBeOnTheScreen();
});

test('shows the count and size of the photos on the phone', async () => {
  await importRollPhotos(services, 2);

  await openSettings();

  expect(await screen.findByText(/^2 · [\d.]+ [kM]B$/)).toBeOnTheScreen();
});

describe('Delete all local photos', () => {
  test('is disabled when the phone has none', async () => {
    await connectAndSync(services);

    await openSettings();

    expect(await screen.findByRole('button', { name: 'Delete all local photos' })).toBeDisabled();
  });

  test('counts the photos that exist nowhere else', async () => {
    const [photo] = await importRollPhotos(services, 2);
    await services.camera.controls.deletePhoto(photo.cameraFileId);
    await connectAndSync(services);
    await openSettings();

    await pressControl('Delete all local photos');

    expect(await screen.findByText('Delete 2 photos from this phone?')).toBeOnTheScreen();
    expect(screen.getByText(/^1 .*camera/)).toBeOnTheScreen();
  });

  test('keeps the counter', async () => {
    await importRollPhotos(services, 2);
    await openSettings();
    await pressControl('Delete all local photos');

    await pressControl('Delete');

    await screen.findByRole('button', { name: 'Delete all local photos', disabled: true });
    expect(screen.getByText('free imports left: 1/3')).toBeOnTheScreen();
  });
});

describe('language', () => {
  const translateKey = (code, key) => createTranslator(findLanguage(code))(key);

  async function openLanguageList(currentCode = 'en') {
    await renderApp(services);
    await pressControl(translateKey(currentCode, 'titles.settings'));
    await pressControl(translateKey(currentCode, 'titles.language'));
  }

  /** Selects a language, and returns the layout direction that its row inherits. */
  async function selectLanguage(nativeName) {
    await pressControl(nativeName, 'radio');
    let element = await screen.findByRole('radio', { name: nativeName, checked: true });
    while (!element.props.dir) element = element.parent;
    return element.props.dir;
  }

  test('lists System and the eleven languages', async () => {
    await openLanguageList();

    expect(await screen.findAllByRole('radio')).toHaveLength(12);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^System/);
  });

  test('changes at once and keeps the screen', async () => {
    await openLanguageList();

    await selectLanguage('Русский');

    expect(screen.getByText(translateKey('ru', 'language.system'))).toBeOnTheScreen();
  });

  test('is right-to-left at once in Arabic', async () => {
    await openLanguageList();

    expect(await selectLanguage('العربية')).toBe('rtl');
  });

  test('is left-to-right at once in English after a launch in Arabic', async () => {
    await setSetting(services.database, 'language', 'ar');
    await openLanguageList('ar');

    expect(await selectLanguage('English')).toBe('ltr');
  });

  test('sets I18nManager for the next launch', async () => {
    const forceRightToLeft = jest.spyOn(I18nManager, 'forceRTL');
    await openLanguageList();

    await selectLanguage('العربية');

    await waitFor(() => expect(forceRightToLeft).toHaveBeenLastCalledWith(true));
  });

  test("follows the first supported entry of the phone's list", async () => {
    useLocales.mockReturnValue([{ languageTag: 'sv-SE' }, { languageTag: 'pt-BR' }]);
    store.grantPro({ expiresAtMs: EXPIRES_AT_MS });
    await renderApp(services);

    await pressControl(translateKey('pt', 'titles.settings'));

    expect(await screen.findByText(/3 de janeiro de 2099/)).toBeOnTheScreen();
  });
});
