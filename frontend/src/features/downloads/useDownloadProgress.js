import { useShallow } from 'zustand/react/shallow';
import { useDownloads } from './useDownloads';

const NO_PROGRESS = { bytesDone: 0, bytesTotal: 0 };

export function selectProgress({ transfers, progress }, slug) {
  const transfer = transfers[slug];
  const isRunning = transfer !== undefined && progress?.transferId === transfer.id;
  const { bytesDone, bytesTotal } = isRunning ? progress : (transfer ?? NO_PROGRESS);
  return { bytesDone, bytesTotal, fraction: bytesTotal > 0 ? bytesDone / bytesTotal : 0 };
}

/** The live { bytesDone, bytesTotal, fraction } of the site's transfer. bytesTotal is 0 while it is unknown. */
export function useDownloadProgress(slug) {
  return useDownloads(useShallow((state) => selectProgress(state, slug)));
}
