import { getLocalizedValue } from '@meandros/protocol';
import { isTransferPending } from './downloadRecord';
import { getDownloadStatus } from './downloadStatus';

const INTERRUPTED_STATUSES = ['paused', 'waiting_for_wifi', 'waiting_for_connection', 'failed', 'insufficient_space'];

/** Returns the status that the change from previousRecord to record should announce, or null. */
function getAnnouncedStatus(previousRecord, record, hasInstalled) {
  if (hasInstalled) return previousRecord && isTransferPending(previousRecord) ? 'ready' : null;
  const status = getDownloadStatus(record);
  const hasChanged = !previousRecord || getDownloadStatus(previousRecord) !== status;
  return hasChanged && INTERRUPTED_STATUSES.includes(status) ? status : null;
}

/** Has the screen reader say, on any screen, when a download finishes, waits or fails. Returns unsubscribe. */
export function announceDownloadResults({ downloads, i18n, accessibility }) {
  return downloads.subscribe((state, previousState) => {
    if (state.records === previousState.records) return;
    for (const [slug, record] of Object.entries(state.records)) {
      const hasInstalled = state.installed[slug] !== previousState.installed[slug];
      const status = getAnnouncedStatus(previousState.records[slug], record, hasInstalled);
      if (!status) continue;

      const { site } = state.installed[slug] ?? state.transfers[slug];
      const name = getLocalizedValue(site.names, i18n.language);
      accessibility.announce(i18n.t('download.announcement', { name, status: i18n.t(`download_status.${status}`) }));
    }
  });
}
