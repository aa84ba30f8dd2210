import { StyleSheet } from 'react-native';
import { colors, layout, radii, shadows } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { surface: 'text', tonal: 'text', scrim: 'textInverse', plain: 'textMuted' };

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color = ICON_COLORS[variant],
  iconSize,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  surface: { backgroundColor: colors.surface, ...shadows.card },
  tonal: { backgroundColor: colors.background },
  scrim: { backgroundColor: colors.scrim },
});
