import { Text } from 'react-native';
import { colors, fonts } from '../../../theme';
import { getCaptionScale } from '../caption';

// Text on a card has a fixed size whatever the system's text size, so the saved file matches the preview.
function CardText({ fontSize, color, style, children }) {
  if (!children) return null;
  return (
    <Text allowFontScaling={false} style={[{ fontSize, lineHeight: fontSize * 1.35, color: colors[color] }, style]}>
      {children}
    </Text>
  );
}

export function CardCaption({ caption, fontSize, fontFamily = fonts.serif, style, ...props }) {
  return (
    <CardText fontSize={fontSize * getCaptionScale(caption)} style={[{ fontFamily }, style]} {...props}>
      {caption.trim()}
    </CardText>
  );
}

export function CardSiteName({ siteName, unit, style, ...props }) {
  // Greek capitals take no accent, and toUpperCase keeps it.
  const capitals = siteName
    .normalize('NFD')
    .replace(/([α-ωΑ-Ω]\u0308?)\u0301/g, '$1')
    .normalize('NFC')
    .toUpperCase();
  return (
    <CardText fontSize={8 * unit} style={[{ fontFamily: fonts.sansBold, letterSpacing: unit }, style]} {...props}>
      {capitals}
    </CardText>
  );
}

export function CardCredit({ credit, unit, style, ...props }) {
  return (
    <CardText fontSize={5.5 * unit} style={[{ fontFamily: fonts.sans }, style]} {...props}>
      {credit}
    </CardText>
  );
}
