import { useEffect, useState } from 'react';
import { useServices } from '../../../common/ServicesContext';
import { useIsOnline } from '../../../features/catalogue/useIsOnline';

const LOAD_TIMEOUT_MS = 8000;

/** Chooses between Google's map and the overlay. Google reports no tile errors, so a timeout stands in for them. */
export function useMapSource() {
  const { adapters, timing } = useServices();
  const isLiveAvailable = useIsOnline() && adapters.hasMapKey();
  const [isLivePreferred, setIsLivePreferred] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);
  const isLive = isLiveAvailable && isLivePreferred;
  if (isLoaded && !isLive) setIsLoaded(false);

  useEffect(() => {
    if (!isLive || isLoaded) return undefined;
    const timer = setTimeout(() => setIsLivePreferred(false), timing.mapLoadTimeoutMs ?? LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLive, isLoaded, timing]);

  return {
    isLive,
    isLoaded,
    markLoaded: () => setIsLoaded(true),
    toggle: isLiveAvailable ? () => setIsLivePreferred(!isLivePreferred) : undefined,
  };
}
