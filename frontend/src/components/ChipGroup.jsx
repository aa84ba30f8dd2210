import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among options: [{ value, label, icon }]. It spans the page and brings its own margins. */
export function ChipGroup({ label, options, value, onChange, isCentered }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.group}
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

function Chip({ label, icon, isSelected, onPress }) {
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyBold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.chipBorder, backgroundColor: colors.chipSelected },
});
