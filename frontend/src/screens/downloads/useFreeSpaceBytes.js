import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../common/ServicesContext';
import { useDownloads } from '../../features/downloads/useDownloads';

/** The phone's free space, read again on focus and when a download changes state. Null while unknown. */
export function useFreeSpaceBytes() {
  const { fileStorage } = useAdapters();
  const isFocused = useIsFocused();
  const records = useDownloads((state) => state.records);
  const [freeSpaceBytes, setFreeSpaceBytes] = useState(null);

  useEffect(() => {
    if (isFocused) fileStorage.getFreeSpaceBytes().then(setFreeSpaceBytes, () => setFreeSpaceBytes(null));
  }, [fileStorage, isFocused, records]);

  return freeSpaceBytes;
}
