import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloads } from '../../features/downloads/useDownloads';
import { useLocalize } from '../../features/preferences/usePreference';

/** The sites that are installed or have a transfer, by name, so that a row keeps its position as its state changes. */
export function useDownloadedSites() {
  const { language } = useTranslation().i18n;
  const localize = useLocalize();
  const installed = useDownloads((state) => state.installed);
  const transfers = useDownloads((state) => state.transfers);

  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return Object.values({ ...transfers, ...installed })
      .map(({ site }) => site)
      .sort((first, second) => collator.compare(localize(first.names), localize(second.names)));
  }, [installed, language, localize, transfers]);
}
