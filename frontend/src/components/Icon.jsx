import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors } from '../theme';

export const iconFontFiles = MaterialCommunityIcons.font;

/** Decorative: the control that holds an icon carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
