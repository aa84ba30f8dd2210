// Lengths are PDF points, measured from the top left corner of the trimmed A5 sign.
const POINTS_PER_MILLIMETER = 72 / 25.4;

export const SIGN_WIDTH = 148 * POINTS_PER_MILLIMETER;
export const SIGN_HEIGHT = 210 * POINTS_PER_MILLIMETER;
export const BLEED = 3 * POINTS_PER_MILLIMETER;
export const MARGIN = 34;
export const CONTENT_WIDTH = SIGN_WIDTH - 2 * MARGIN;

export const COLORS = {
  dark: '#1A1108',
  light: '#FFFDF8',
  accent: '#E0B64A',
  text: '#2C2010',
  textMuted: '#6B5B4F',
  border: '#D9CFC0',
};
