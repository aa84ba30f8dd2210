import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../common/navigation';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colors, layout, radii, spacing } from '../../theme';

export function ScannerHeader({ trailingButton }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top, marginLeft: left, marginRight: right }]}>
      <IconButton variant="scrim" icon="close" label={t('common.close')} onPress={goBack} />
      <View style={styles.titleScrim}>
        <Text variant="rowTitle" role="heading" color="textInverse" maxFontSizeMultiplier={1.3} style={styles.title}>
          {t('scanner.title')}
        </Text>
      </View>
      <View style={styles.trailing}>{trailingButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titleScrim: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  title: { textAlign: 'center' },
  trailing: { width: layout.touchTarget },
});
