import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, fonts, layout, radii, shadows, spacing } from '../../theme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keys({ onDigit, onBackspace, onClear }) {
  const { t } = useTranslation();

  function renderDigitKey(digit) {
    return (
      <Touchable key={digit} aria-label={digit} onPress={() => onDigit(digit)} style={[styles.key, styles.digitKey]}>
        <Text maxFontSizeMultiplier={1.2} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.keys}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Touchable onPress={onClear} style={styles.key}>
          <Text variant="bodyBold" color="textMuted" maxFontSizeMultiplier={1.2}>
            {t('keypad.clear')}
          </Text>
        </Touchable>
        {renderDigitKey('0')}
        <Touchable aria-label={t('keypad.backspace')} onPress={onBackspace} style={styles.key}>
          <Icon name="backspace-outline" color="textMuted" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexGrow: 3, maxHeight: 330, gap: spacing.sm },
  row: { flexGrow: 1, minHeight: layout.touchTarget, flexDirection: 'row', gap: 10 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  digitKey: { backgroundColor: colors.surface, ...shadows.card },
  digit: { fontFamily: fonts.sansBold, fontSize: 28, lineHeight: 36 },
});
