import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'textInverse',
  accent: 'text',
  outline: 'primary',
  outlineInverse: 'textInverse',
  danger: 'textInverse',
  plain: 'primary',
};

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isCompact,
  isBusy = false,
  disabled,
  maxFontScale,
  style,
  ...props
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'bodyBold' : 'button'}
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
  },
  compact: { minHeight: layout.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1.5, borderColor: colors.borderStrong },
  outlineInverse: { borderWidth: 1.5, borderColor: colors.textInverseMuted },
  plain: { paddingHorizontal: spacing.md },
});
