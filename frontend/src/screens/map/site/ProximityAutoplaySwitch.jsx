import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../common/ServicesContext';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useProximityAutoplay } from '../../../features/map/useProximityAutoplay';
import { usePreference } from '../../../features/preferences/usePreference';
import { layout, spacing } from '../../../theme';

/** The switch also runs the feature, so no narration starts where the visitor cannot turn it off. */
export function ProximityAutoplaySwitch({ site, details, tracker }) {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const isEnabled = usePreference('proximityAutoplay');
  useProximityAutoplay({ site, details, tracker, isEnabled });

  return (
    <Touchable
      role="switch"
      aria-checked={isEnabled}
      accessibilityHint={t('nearby.autoplay_hint')}
      onPress={() => preferences.update({ proximityAutoplay: !isEnabled })}
      style={styles.control}
    >
      <Text variant="captionBold" maxFontSizeMultiplier={1.2} style={styles.label}>
        {t('nearby.autoplay')}
      </Text>
      <SwitchIndicator isOn={isEnabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    maxWidth: '48%',
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: 'right' },
});
