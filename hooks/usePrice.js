import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { fetchPrice, getCachedPrice } from '../workflows/price';

/**
 * Returns the subscription's `displayPrice`, from the cache until the store answers, and
 * `priceStatus`: 'loading', 'available', 'unavailable' or 'unreachable'.
 */
export function usePrice() {
  const services = useServices();
  const [requestIndex, setRequestIndex] = useState(0);
  const [response, setResponse] = useState({});
  const [cachedPrice, setCachedPrice] = useState(null);
  const reloadPrice = () => setRequestIndex((index) => index + 1);

  useEffect(() => {
    let isCurrent = true;
    getCachedPrice(services).then(setCachedPrice);
    fetchPrice(services).then((price) => isCurrent && setResponse({ ...price, requestIndex }));
    return () => {
      isCurrent = false;
    };
  }, [services, requestIndex]);

  // The user leaves the app to switch networks.
  useEffect(() => services.appState.onChange((isActive) => isActive && reloadPrice()), [services]);

  return {
    displayPrice: response.displayPrice ?? cachedPrice,
    priceStatus: response.requestIndex === requestIndex ? response.status : 'loading',
    reloadPrice,
  };
}
