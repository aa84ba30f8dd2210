import { getContentLanguage, SIGN_LANGUAGE } from '@meandros/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme';
import { LANGUAGE_NAMES } from '../languageNames';

/** isHighlighted marks the chosen language, or the suggested one on first launch. */
export function LanguageOption({ language, isChosen, isHighlighted, onPress }) {
  const { t } = useTranslation();
  const isSignLanguage = language === SIGN_LANGUAGE;
  const color = isHighlighted ? 'text' : 'textInverse';
  return (
    <Touchable
      aria-label={LANGUAGE_NAMES[language]}
      aria-current={isChosen}
      accessibilityState={{ selected: isChosen }}
      accessibilityLanguage={getContentLanguage(language)}
      onPress={onPress}
      style={[styles.option, isSignLanguage && styles.fullWidth, isHighlighted && styles.highlighted]}
    >
      {isSignLanguage && <Icon name="sign-language" size={28} color={isHighlighted ? 'text' : 'accent'} />}
      <View style={styles.labels}>
        <Text variant="button" color={color} maxFontSizeMultiplier={1.3}>
          {LANGUAGE_NAMES[language]}
        </Text>
        {isSignLanguage && (
          <Text variant="caption" color={isHighlighted ? 'text' : 'textInverseMuted'}>
            {t('language_picker.sign_language')}
          </Text>
        )}
      </View>
      {isHighlighted && <Icon name={isChosen ? 'check' : 'arrow-right'} size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 58,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverseRaised,
  },
  fullWidth: { flexBasis: '100%' },
  highlighted: { backgroundColor: colors.accent },
  labels: { flex: 1 },
});
