import { getSetting, setSetting } from '../database/settings';

/** Returns the store's last known price, or null if there is none or it is unreadable. */
export function getCachedPrice({ database }) {
  return getSetting(database, 'cachedPrice').catch(() => null);
}

/** Caches the price, because the Paywall often opens on the camera's Wi-Fi, without internet. */
export async function fetchPrice({ database, entitlements }) {
  const price = await entitlements.getPrice();
  if (price.status === 'available') {
    // A full disk must not hide a price that the store has just returned.
    await setSetting(database, 'cachedPrice', price.displayPrice).catch(() => {});
  }
  return price;
}
