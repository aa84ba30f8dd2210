import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CAPTION_LENGTH = 80;

/** Counts user-perceived characters, so an emoji is one. TextInput's maxLength counts UTF-16 units. */
export function getCaptionLength(caption) {
  return [...splitGraphemes(caption)].length;
}

/** Returns the caption after an edit that gave text: one line, cut to the limit. */
export function limitCaption(text, previousCaption) {
  const graphemes = [...splitGraphemes(text.replace(/[\r\n]+/g, ' '))];
  // A character typed into the middle of a full caption must not push out its last one.
  const isTypedPastLimit =
    graphemes.length === MAX_CAPTION_LENGTH + 1 && getCaptionLength(previousCaption) === MAX_CAPTION_LENGTH;
  return isTypedPastLimit ? previousCaption : graphemes.slice(0, MAX_CAPTION_LENGTH).join('');
}

// From this code point on, Unicode holds symbols, Chinese and emoji.
const FIRST_WIDE_CODE_POINT = 0x2190;

/** An estimate in lowercase letters. */
function getGraphemeWidth(grapheme) {
  if (grapheme.codePointAt(0) >= FIRST_WIDE_CODE_POINT) return 2;
  return grapheme === grapheme.toLowerCase() ? 1 : 1.5;
}

/** A factor for the caption's font size, which keeps the longest caption to a few lines. */
export function getCaptionScale(caption) {
  const width = [...splitGraphemes(caption)].reduce((total, grapheme) => total + getGraphemeWidth(grapheme), 0);
  if (width <= 30) return 1;
  if (width <= 90) return 0.76;
  return 0.58;
}
