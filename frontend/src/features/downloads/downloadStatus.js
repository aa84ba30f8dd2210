import { INSUFFICIENT_SPACE } from './freeSpace';

const WAITING_STATUSES = { connection: 'waiting_for_connection', wifi: 'waiting_for_wifi' };

/** Splits the seven states by their cause into what the visitor is told. The result is also a translation key. */
export function getDownloadStatus(record) {
  if (record.state === 'queued') return WAITING_STATUSES[record.waitReason] ?? 'queued';
  if (record.state === 'failed') return record.error === INSUFFICIENT_SPACE ? 'insufficient_space' : 'failed';
  if (record.hasMissingFiles && record.state === 'outdated') return 'incomplete';
  if (record.needsLanguage && ['ready', 'outdated'].includes(record.state)) return 'needs_language';
  return record.state;
}
