import { useTranslation } from 'react-i18next';
import packageJson from '../../../package.json';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useCatalogue } from '../../features/catalogue/useCatalogue';
import { useLocalize } from '../../features/preferences/usePreference';
import { InformationPage } from './InformationPage';

export function AboutScreen() {
  const { t } = useTranslation();
  const localize = useLocalize();
  const attribution = useCatalogue((state) => state.attribution);
  const sections = [
    { icon: 'book-open-page-variant-outline', title: t('about.content'), text: localize(attribution) },
    { icon: 'google-maps', title: t('about.third_parties'), text: t('about.third_parties_text') },
    { icon: 'format-font', title: t('about.credits'), text: t('about.credits_text') },
  ];

  return (
    <InformationPage title={t('settings.about')} sections={sections}>
      <Logo size={44} />
      <Text variant="title" color="textInverse">
        Meandros
      </Text>
      <Text color="textInverse">{t('about.description')}</Text>
      <Text variant="caption" color="textInverseMuted">
        {t('about.version', { version: packageJson.version })}
      </Text>
    </InformationPage>
  );
}
