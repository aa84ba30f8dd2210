import { parseQrPayload } from '@meandros/protocol';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../common/ServicesContext';
import { useCatalogue } from '../../features/catalogue/useCatalogue';
import { useSiteContent } from '../../features/points/useSiteContent';

/**
 * Looks up a QR payload. Returns { site, point } when it names a point, { error: { message, retry } } when it
 * does not, and { isLoading } until that is known. retry is there only when trying again can help.
 */
export function useQrResult(payload) {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const target = parseQrPayload(payload);
  const { site, status, details, retry } = useSiteContent(target?.slug);
  const hasCatalogue = useCatalogue((state) => state.hasCache);
  const refreshStatus = useCatalogue((state) => state.refreshStatus);

  if (!target) return { error: { message: t('scanner.invalid') } };
  if (!site) {
    if (refreshStatus === 'failed' && !hasCatalogue)
      return { error: { message: t('site_list.connect_once'), retry: catalogue.refresh } };
    return refreshStatus === 'loading' || !hasCatalogue
      ? { isLoading: true }
      : { error: { message: t('site.unknown') } };
  }
  if (status === 'loading') return { isLoading: true };
  if (status === 'unavailable') return { error: { message: t('site.points_unavailable'), retry } };

  const point = details.pointsByCode.get(target.code);
  return point ? { site, point } : { error: { message: t('keypad.no_match') } };
}
