import { LANGUAGES } from '@meandros/protocol';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import welcomeImage from '../../../../assets/images/welcome.webp';
import { useServices } from '../../../common/ServicesContext';
import { BackButton } from '../../../components/BackButton';
import { Icon } from '../../../components/Icon';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { colors, layout, spacing } from '../../../theme';
import { usePreference } from '../usePreference';
import { LanguageOption } from './LanguageOption';

/** onClose is given when a language is already chosen; it adds Back and runs after a choice. */
export function LanguagePicker({ onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { preferences, suggestedLanguage } = useServices();
  const chosenLanguage = usePreference('language');

  function handleChoice(language) {
    preferences.update({ language });
    onClose?.();
  }

  return (
    <Screen background="surfaceInverse" statusBarStyle="light" isEdgeToEdge isFullWidth>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={[styles.hero, { paddingTop: insets.top + 120 }]}>
          <Image source={welcomeImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          <LinearGradient
            colors={[colors.surfaceInverseTransparent, colors.scrim, colors.surfaceInverse]}
            style={styles.gradient}
          >
            <View style={styles.brand}>
              <View style={styles.name}>
                <Logo size={32} />
                <Text
                  variant="title"
                  role="heading"
                  color="textInverse"
                  maxFontSizeMultiplier={1}
                  style={styles.nameText}
                >
                  Meandros
                </Text>
              </View>
              <Text color="textInverseMuted">{t('language_picker.tagline')}</Text>
            </View>
          </LinearGradient>
        </View>
        <View style={styles.options}>
          {LANGUAGES.map((language) => (
            <LanguageOption
              key={language}
              language={language}
              isChosen={language === chosenLanguage}
              isHighlighted={language === (chosenLanguage ?? suggestedLanguage)}
              onPress={() => handleChoice(language)}
            />
          ))}
        </View>
        <View style={styles.privacyNote}>
          <Icon name="shield-check-outline" size={18} color="textInverseMuted" />
          <Text variant="caption" color="textInverseMuted" style={styles.privacyNoteText}>
            {t('language_picker.privacy_note')}
          </Text>
        </View>
      </ScrollView>
      {onClose && (
        <BackButton variant="scrim" onPress={onClose} style={[styles.back, { top: insets.top + spacing.sm }]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: 'flex-end' },
  gradient: { paddingTop: 48, paddingBottom: spacing.page, marginBottom: -1 },
  brand: { ...layout.column, paddingHorizontal: spacing.page, gap: spacing.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameText: { fontSize: 40, lineHeight: 48 },
  options: { ...layout.column, paddingHorizontal: spacing.page, flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  privacyNote: {
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.page,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyNoteText: { flexShrink: 1 },
  back: { position: 'absolute', left: spacing.page },
});
