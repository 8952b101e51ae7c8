import { getEntitlement } from '../../database/entitlement';
import { createDefaultEdit } from '../../models/edit';
import { isProActive } from '../../models/quota';
import { adaptNativeStore, QUERY_TIMEOUT_MS } from '../../modules/store-billing/adaptNativeStore';
import { createPhotoStorage } from '../../workflows/createPhotoStorage';
import { deletePhotos } from '../../workflows/deletePhotos';
import { exportPhoto } from '../../workflows/exportPhoto';
import { importPhoto } from '../../workflows/importPhoto';
import { loadEdit } from '../../workflows/loadEdit';
import { fetchPrice, getCachedPrice } from '../../workflows/price';
import { saveEdit } from '../../workflows/saveEdit';
import {
  manageSubscription,
  purchasePro,
  restorePro,
  verifyEntitlement,
} from '../../workflows/subscription';
import { createTestServices, relaunchApp } from '../support/createTestServices';
import { flushPromises } from '../support/flushPromises';
import { connectAndSync, getFreeImportsUsed, importRollPhotos } from '../support/library';
import {
  createNativeStore,
  createPlaySubscription,
  createStoreError,
} from '../support/nativeStore';

const PURCHASED_AT_MS = Date.parse('2027-03-01');
const EXPIRES_AT_MS = Date.parse('2028-03-01');

let nativeStore;
let services;

async function hasPro() {
  return isProActive(await getEntitlement(services.database), Date.now());
}

function createConfirmedResult(subscription) {
  return { subscriptions: [createPlaySubscription(subscription)], isConfirmed: true };
}

beforeEach(async () => {
  nativeStore = createNativeStore();
  services = await createTestServices({ entitlements: adaptNativeStore(nativeStore, 'pro') });
  jest.useFakeTimers({ now: PURCHASED_AT_MS });
});

afterEach(() => jest.useRealTimers());

describe('purchasePro', () => {
  test('grants Pro that survives a relaunch', async () => {
    await purchasePro(services);

    services = await relaunchApp(services);

    expect(await hasPro()).toBe(true);
  });

  test.each(['cancelled', 'refused', 'unreachable'])('grants nothing when %s', async (code) => {
    nativeStore.purchaseSubscription.mockRejectedValue(createStoreError(code));

    expect(await purchasePro(services)).toBe(code);
    expect(await hasPro()).toBe(false);
  });

  test('grants nothing while pending', async () => {
    nativeStore.purchaseSubscription.mockResolvedValue(createConfirmedResult({ state: 'pending' }));

    expect(await purchasePro(services)).toBe('pending');
    expect(await hasPro()).toBe(false);
  });

  test('is not revoked by a verification that started before it', async () => {
    let resolveQuery;
    nativeStore.querySubscriptions
      .mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)))
      .mockResolvedValue(createConfirmedResult());
    const verification = verifyEntitlement(services);
    await flushPromises();

    await purchasePro(services);
    resolveQuery({ subscriptions: [], isConfirmed: true });
    await verification;

    expect(await hasPro()).toBe(true);
  });
});

test('restorePro grants Pro for a purchase from another installation', async () => {
  nativeStore.querySubscriptions.mockResolvedValue(createConfirmedResult());

  await restorePro(services);

  expect(await hasPro()).toBe(true);
});

test('an active Play purchase that is 14 months old is Pro', async () => {
  nativeStore.querySubscriptions.mockResolvedValue(
    createConfirmedResult({ purchasedAtMs: Date.parse('2026-01-01') }),
  );

  await verifyEntitlement(services);

  expect(await hasPro()).toBe(true);
});

test('a refund ends Pro at the next online verification', async () => {
  await purchasePro(services);

  await verifyEntitlement(services);

  expect(await hasPro()).toBe(false);
});

describe.each([
  ['throws', () => Promise.reject(createStoreError('unreachable'))],
  ['hangs', () => new Promise(() => {})],
  ['returns an empty list', async () => ({ subscriptions: [], isConfirmed: false })],
  ['returns the cached purchase', async () => ({ ...createConfirmedResult(), isConfirmed: false })],
])('offline, when the store %s', (_, querySubscriptions) => {
  async function verifyUntil(timeMs) {
    jest.setSystemTime(timeMs - QUERY_TIMEOUT_MS);
    const verification = verifyEntitlement(services);
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);
    await verification;
  }

  beforeEach(async () => {
    await purchasePro(services);
    nativeStore.querySubscriptions.mockImplementation(querySubscriptions);
  });

  test('Pro lasts until proExpiresAt', async () => {
    await verifyUntil(EXPIRES_AT_MS - 1);

    expect(await hasPro()).toBe(true);
  });

  test('Pro ends at proExpiresAt', async () => {
    await verifyUntil(EXPIRES_AT_MS);

    expect(await hasPro()).toBe(false);
  });

  test('lastVerifiedAt stays unchanged', async () => {
    await verifyUntil(EXPIRES_AT_MS - 1);

    const { lastVerifiedAt } = await getEntitlement(services.database);
    expect(Date.parse(lastVerifiedAt)).toBe(PURCHASED_AT_MS);
  });
});

describe('a lapsed user with no free import left', () => {
  const edit = { ...createDefaultEdit(0.5), brightness: 0.25 };
  let freePhoto;
  let proPhoto;

  async function openRenderer(photo) {
    return services.lightField.openRenderer({ storage: await createPhotoStorage(services, photo) });
  }

  async function exportEditedPhoto(photo) {
    return exportPhoto(services, { photo, edit, renderer: await openRenderer(photo) });
  }

  beforeEach(async () => {
    jest.useRealTimers();
    [freePhoto] = await importRollPhotos(services, 3);
    await purchasePro(services);
    proPhoto = (await importRollPhotos(services, 4)).at(-1);
    await verifyEntitlement(services);
  });

  test('can view a photo that was imported with Pro', async () => {
    expect((await openRenderer(proPhoto)).info).toMatchObject({
      pictureId: proPhoto.info.pictureId,
    });
  });

  test('can edit a photo that was imported with Pro', async () => {
    await saveEdit(services, proPhoto.id, edit);

    expect(await loadEdit(services, proPhoto.id)).toMatchObject({ brightness: 0.25 });
  });

  test('cannot export a photo that was imported with Pro', async () => {
    await expect(exportEditedPhoto(proPhoto)).rejects.toMatchObject({ code: 'proRequired' });
  });

  test('can export a free photo', async () => {
    expect(await exportEditedPhoto(freePhoto)).toMatchObject({ mimeType: 'image/jpeg' });
  });

  test('imports a deleted free photo again for free', async () => {
    await deletePhotos(services, [freePhoto]);
    const [cameraPhoto] = await connectAndSync(services);

    const { photo } = await importPhoto(services, cameraPhoto);

    expect(photo).toMatchObject({ sensorSha1: freePhoto.sensorSha1, isFreeImport: true });
    expect(await getFreeImportsUsed(services)).toBe(3);
  });
});

describe('manageSubscription', () => {
  test("reads a cancellation made on the store's page", async () => {
    await purchasePro(services);
    nativeStore.querySubscriptions.mockResolvedValue(createConfirmedResult({ willRenew: false }));

    await manageSubscription(services);

    expect(await getEntitlement(services.database)).toMatchObject({
      proActive: true,
      willRenew: false,
    });
  });

  test('rejects with storePageUnavailable when the page does not open', async () => {
    nativeStore.openSubscriptionSettings.mockRejectedValue(createStoreError('refused'));

    await expect(manageSubscription(services)).rejects.toMatchObject({
      code: 'storePageUnavailable',
    });
  });
});

test('the cached price outlasts an unreachable store', async () => {
  await fetchPrice(services);
  nativeStore.queryPrice.mockRejectedValue(createStoreError('unreachable'));

  await fetchPrice(services);

  expect(await getCachedPrice(services)).toBe('€19.99');
});
