import * as fontkit from 'fontkit';
import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

export const FONT_PATHS = {
  serif: resolve('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
  serifBold: resolve('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf'),
  sans: resolve('@expo-google-fonts/commissioner/400Regular/Commissioner_400Regular.ttf'),
  sansBold: resolve('@expo-google-fonts/commissioner/600SemiBold/Commissioner_600SemiBold.ttf'),
};

const serifFont = fontkit.openSync(FONT_PATHS.serif);

/** Returns the first character of text that would print as an empty box. */
export function findUnprintableCharacter(text) {
  return [...text].find((character) => !serifFont.hasGlyphForCodePoint(character.codePointAt(0)));
}
