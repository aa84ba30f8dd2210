import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getSiteHref } from '../../common/navigation';
import { Button } from '../../components/Button';
import { useSite } from '../../features/downloads/useSite';
import { usePreference } from '../../features/preferences/usePreference';

/** A keypad belongs to a site: the open one, or else the last one visited. Without either, the visitor chooses one. */
export function KeypadButton({ openSlug, ...props }) {
  const { t } = useTranslation();
  const lastSite = useSite(usePreference('lastSiteId'));
  const slug = openSlug ?? lastSite?.slug;
  return (
    <Button
      icon="dialpad"
      label={slug ? t('tabs.keypad') : t('scanner.choose_site')}
      maxFontScale={1.5}
      onPress={() => router.dismissTo(slug ? getSiteHref(slug, 'keypad') : '/')}
      {...props}
    />
  );
}
