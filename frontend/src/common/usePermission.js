import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from './ServicesContext';

/**
 * Asks for the permission of adapter if it was never asked, and reads it again when the visitor returns from the
 * phone's settings. permission is null until it is read, then 'undetermined', 'granted', 'denied' or 'blocked'.
 */
export function usePermission(adapter) {
  const { appState } = useAdapters();
  const [permission, setPermission] = useState(null);
  const requestPermission = useCallback(() => adapter.requestPermission().then(setPermission), [adapter]);

  useEffect(() => {
    const readPermission = () => adapter.getPermission().then(setPermission);
    readPermission();
    return appState.subscribe((isActive) => isActive && readPermission());
  }, [adapter, appState]);

  useEffect(() => {
    if (permission === 'undetermined') requestPermission();
  }, [permission, requestPermission]);

  return { permission, requestPermission };
}
