import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../common/useFormatters';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii } from '../../../theme';
import { getNextRate } from '../createPlayer';

export function RateButton({ rate, onChange }) {
  const { t } = useTranslation();
  const label = `${useFormatters().formatNumber(rate)}×`;
  return (
    <Touchable
      aria-label={t('player.speed', { rate: label })}
      hitSlop={6}
      onPress={() => onChange(getNextRate(rate))}
      style={styles.button}
    >
      <Text variant="captionBold" color="textInverse" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInverseRaised,
  },
});
