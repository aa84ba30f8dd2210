import { useEffect, useState } from 'react';
import { useServices } from '../../common/ServicesContext';
import { findSite } from '../catalogue/findSite';
import { useCatalogue } from '../catalogue/useCatalogue';
import { useIsOnline } from '../catalogue/useIsOnline';
import { useLanguage } from '../preferences/usePreference';
import { isUpdatable } from './downloadRecord';
import { useDownloadRecord } from './useDownloadRecord';

/** The size of what an installed site lacks. Null when it lacks nothing, or while its manifests are out of reach. */
export function usePendingBytes(slug) {
  const { downloads } = useServices();
  const record = useDownloadRecord(slug);
  const catalogueVersion = useCatalogue((state) => findSite(state, slug)?.contentVersion);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const [measurement, setMeasurement] = useState(null);

  const isNeeded = isUpdatable(record) && record.state !== 'failed';
  const inputKey = [slug, record.updatedAt, record.hasMissingFiles, catalogueVersion, language].join('/');
  const isMeasured = measurement?.inputKey === inputKey;

  useEffect(() => {
    if (!isNeeded || !isOnline || isMeasured) return undefined;
    const controller = new AbortController();
    downloads.measureDownload(slug, controller.signal).then(
      (sizeBytes) => !controller.signal.aborted && setMeasurement({ inputKey, sizeBytes }),
      // The size is only a hint; the download itself reports an unreachable server.
      () => {},
    );
    return () => controller.abort();
  }, [downloads, inputKey, isMeasured, isNeeded, isOnline, slug]);

  return isNeeded && isMeasured ? measurement.sizeBytes : null;
}
