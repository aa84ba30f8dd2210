import { useMemo } from 'react';
import { createEmptyRecord } from './downloadRecord';
import { useDownloads } from './useDownloads';

/** Does not re-render on progress: bytesDone is a checkpoint, and useDownloadProgress has the live value. */
export function useDownloadRecord(slug) {
  const record = useDownloads((state) => state.records[slug]);
  return useMemo(() => record ?? createEmptyRecord(slug), [record, slug]);
}
