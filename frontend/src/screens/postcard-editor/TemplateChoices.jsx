import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../common/ServicesContext';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PostcardCard } from '../../features/postcards/components/PostcardCard';
import { TEMPLATE_IDS } from '../../features/postcards/postcardFormat';
import { colors, layout, radii, shadows, spacing } from '../../theme';

const CHOICE_INSET = 7;

export function TemplateChoices({ draft, onChange }) {
  const { t } = useTranslation();
  const imageSource = { uri: useAdapters().fileStorage.getUri(draft.imageUri) };
  const rowWidth = Math.min(useWindowDimensions().width, layout.maxContentWidth) - 2 * spacing.page;
  const cardWidth = Math.floor(rowWidth / TEMPLATE_IDS.length) - 2 * CHOICE_INSET;

  return (
    <View role="radiogroup" aria-label={t('postcard_editor.title_template')} style={styles.choices}>
      {TEMPLATE_IDS.map((templateId) => (
        <Touchable
          key={templateId}
          role="radio"
          aria-label={t(`postcard_templates.${templateId}`)}
          aria-checked={templateId === draft.templateId}
          onPress={() => onChange(templateId)}
          style={[styles.choice, templateId === draft.templateId && styles.selected]}
        >
          <View aria-hidden style={styles.thumbnail}>
            <PostcardCard
              card={{ ...draft, templateId, imageCredit: null }}
              imageSource={imageSource}
              width={cardWidth}
            />
          </View>
          <Text variant="bodyBold" maxFontSizeMultiplier={1.15} style={styles.label}>
            {t(`postcard_templates.${templateId}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row' },
  choice: {
    flex: 1,
    paddingVertical: CHOICE_INSET,
    alignItems: 'center',
    gap: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.backgroundTransparent,
    borderRadius: radii.thumbnail,
  },
  selected: { borderColor: colors.chipBorder, backgroundColor: colors.chipSelected },
  thumbnail: { overflow: 'hidden', borderRadius: spacing.xs, ...shadows.card },
  label: { textAlign: 'center' },
});
