import { useEffect, useState } from 'react';
import { useAdapters } from '../../common/ServicesContext';
import { createRepeatFilter } from './createRepeatFilter';
import { useQrResult } from './useQrResult';

/** Turns the camera's stream of payloads into one result at a time. result is that of useQrResult, or {}. */
export function useScan() {
  const { haptics } = useAdapters();
  const [isNewInView] = useState(createRepeatFilter);
  const [scan, setScan] = useState(null);
  const qrResult = useQrResult(scan?.payload ?? '');
  const result = scan ? qrResult : {};
  const hasPoint = Boolean(result.point);
  const hasError = Boolean(result.error);

  function handleScan(payload) {
    const isLocked = hasPoint || result.isLoading;
    // The locked payload still passes through the filter, so it does not prompt again right after "Stay here".
    if (isLocked && payload !== scan.payload) return;
    if (isNewInView(payload) && !isLocked) setScan({ payload });
  }

  useEffect(() => {
    if (hasPoint) haptics.playTick();
    if (hasError) haptics.playError();
  }, [haptics, scan, hasPoint, hasError]);

  return { result, handleScan, dismiss: () => setScan(null) };
}
