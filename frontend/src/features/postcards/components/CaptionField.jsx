import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../../common/useAnnouncement';
import { Text } from '../../../components/Text';
import { colors, radii, spacing, typography } from '../../../theme';
import { getCaptionLength, limitCaption, MAX_CAPTION_LENGTH } from '../caption';

export function CaptionField({ caption, onChange }) {
  const { t } = useTranslation();
  const length = getCaptionLength(caption);
  const isFull = length === MAX_CAPTION_LENGTH;
  useAnnouncement(isFull ? t('postcard_editor.caption_full') : null);

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="bodyBold">{t('postcard_editor.caption')}</Text>
        <Text variant={isFull ? 'captionBold' : 'caption'} color={isFull ? 'danger' : 'textMuted'}>
          {length} / {MAX_CAPTION_LENGTH}
        </Text>
      </View>
      <TextInput
        multiline
        aria-label={t('postcard_editor.caption')}
        placeholder={t('postcard_editor.caption_placeholder')}
        placeholderTextColor={colors.textMuted}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        value={caption}
        onChangeText={(text) => onChange(limitCaption(text, caption))}
        style={[typography.bodyLarge, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  input: {
    minHeight: 108,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
    borderWidth: 1.5,
    borderColor: colors.switchTrack,
    borderRadius: radii.card,
    color: colors.text,
    backgroundColor: colors.surface,
  },
});
