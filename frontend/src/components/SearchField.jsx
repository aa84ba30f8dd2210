import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, shadows, spacing, typography } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={1.25}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        style={[typography.body, styles.input]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          variant="plain"
          label={t('common.clear_search')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.page,
    paddingLeft: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
