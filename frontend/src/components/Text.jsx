import { Text as NativeText } from 'react-native';
import { colors, typography } from '../theme';

// Large type needs less enlargement than body text, and a long word must still fit one line.
const MAX_FONT_SCALES = { title: 1.3, heading: 1.5, rowTitle: 1.5, tabLabel: 1.1 };

/** variant names a typography style and color a theme colour. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
