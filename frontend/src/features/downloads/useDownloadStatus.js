import { getContentLanguage } from '@meandros/protocol';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../common/ServicesContext';
import { useFormatters } from '../../common/useFormatters';
import { useLanguage } from '../preferences/usePreference';
import { getDownloadStatus } from './downloadStatus';
import { useDownloadRecord } from './useDownloadRecord';

const PRESENTATIONS = {
  none: { icon: 'tray-arrow-down', color: 'accentText', actionKey: 'download.download' },
  queued: { icon: 'clock-outline', color: 'textMuted' },
  waiting_for_connection: { icon: 'cloud-off-outline', color: 'textMuted' },
  waiting_for_wifi: { icon: 'wifi', color: 'textMuted', actionKey: 'download.use_cellular' },
  downloading: { icon: 'progress-download', color: 'textMuted' },
  paused: { icon: 'pause-circle-outline', color: 'textMuted' },
  ready: { icon: 'check-circle', color: 'success' },
  outdated: { icon: 'update', color: 'accentText', actionKey: 'download.update' },
  incomplete: { icon: 'file-alert-outline', color: 'accentText', actionKey: 'download.repair' },
  needs_language: { icon: 'translate', color: 'accentText', actionKey: 'download.add_language' },
  failed: { icon: 'alert-circle-outline', color: 'danger', actionKey: 'common.retry' },
  insufficient_space: { icon: 'alert-circle-outline', color: 'danger', actionKey: 'common.retry' },
};

// Freeing the amount that is shown must be enough.
const roundUpToMegabytes = (bytes) => Math.ceil(bytes / 1e6) * 1e6;

/** How a site's download is presented: { record, status, icon, color, title, hint, action }. */
export function useDownloadStatus(slug) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { formatBytes } = useFormatters();
  const record = useDownloadRecord(slug);
  const inLanguage = t(`in_language.${getContentLanguage(useLanguage())}`);

  const status = getDownloadStatus(record);
  const { icon, color, actionKey } = PRESENTATIONS[status];
  const runAction = status === 'waiting_for_wifi' ? downloads.allowCellular : downloads.download;
  return {
    record,
    status,
    icon,
    color,
    title: t(`download_status.${status}`, { inLanguage }),
    hint:
      status === 'ready'
        ? null
        : t(`download_hint.${status}`, { size: formatBytes(roundUpToMegabytes(record.shortfallBytes)) }),
    action: actionKey ? { label: t(actionKey, { inLanguage }), onPress: () => runAction(slug) } : null,
  };
}
