import { colors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colorNames) {
  const [darker, lighter] = colorNames
    .map((name) => getLuminance(colors[name]))
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS_BY_GROUND = {
  background: ['text', 'textMuted', 'primary', 'accentText', 'success', 'danger'],
  surface: ['text', 'textMuted', 'primary', 'accentText', 'success', 'danger'],
  accentContainer: ['text', 'textMuted', 'primary'],
  dangerContainer: ['danger'],
  accent: ['text'],
  primary: ['textInverse', 'accent'],
  danger: ['textInverse'],
  surfaceInverse: ['textInverse', 'textInverseMuted', 'accent', 'dangerInverse', 'successInverse'],
  surfaceInverseRaised: ['textInverse', 'textInverseMuted'],
};

test.each(Object.entries(TEXT_COLORS_BY_GROUND).flatMap(([ground, names]) => names.map((name) => [name, ground])))(
  '%s on %s meets WCAG AA',
  (name, ground) => {
    expect(getContrastRatio(name, ground)).toBeGreaterThanOrEqual(4.5);
  },
);
