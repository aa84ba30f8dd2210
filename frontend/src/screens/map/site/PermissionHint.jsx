import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../common/ServicesContext';
import { Notice } from '../../../components/Notice';
import { shadows } from '../../../theme';

export function PermissionHint({ permission, onRequest }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const action =
    permission === 'blocked'
      ? { label: t('common.open_settings'), onPress: openSettings }
      : { label: t('map.allow_location'), onPress: onRequest };
  return <Notice icon="crosshairs-off" message={t('map.denied')} action={action} style={styles.hint} />;
}

const styles = StyleSheet.create({ hint: { maxWidth: '100%', ...shadows.card } });
