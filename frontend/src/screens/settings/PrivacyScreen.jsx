import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { InformationPage } from './InformationPage';

export function PrivacyScreen() {
  const { t } = useTranslation();
  const sections = [
    { icon: 'cellphone-lock', title: t('privacy.on_phone'), text: t('privacy.on_phone_text') },
    { icon: 'crosshairs-gps', title: t('privacy.sensors'), text: t('privacy.sensors_text') },
    { icon: 'cloud-download-outline', title: t('privacy.content_service'), text: t('privacy.content_service_text') },
    { icon: 'map-outline', title: t('privacy.google_map'), text: t('privacy.google_map_text') },
    { icon: 'qrcode-scan', title: t('privacy.qr_reader'), text: t('privacy.qr_reader_text') },
  ];

  return (
    <InformationPage title={t('settings.privacy')} sections={sections}>
      <Icon name="shield-check-outline" size={40} color="accent" />
      <Text variant="heading" color="textInverse">
        {t('privacy.summary')}
      </Text>
    </InformationPage>
  );
}
