import { InputError } from '../../common/errors.js';
import { findUnprintableCharacter } from './fonts.js';

const TEXT_SCALES = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.42];
const LINE_HEIGHT_EM = 1.22;
const PARAGRAPH_GAP = 7;

function applyStyle(pdf, { font, size, color }, { width, scale }) {
  pdf
    .font(font)
    .fontSize(size * scale)
    .fillColor(color);
  return { width, lineGap: size * scale * LINE_HEIGHT_EM - pdf.currentLineHeight(true) };
}

function measureHeight(pdf, paragraphs, format) {
  let height = 0;
  for (const paragraph of paragraphs) {
    const options = applyStyle(pdf, paragraph, format);
    const breaksWord = paragraph.text.split(' ').some((word) => pdf.widthOfString(`${word} `) > format.width);
    height += breaksWord ? Infinity : pdf.heightOfString(paragraph.text, options) + PARAGRAPH_GAP;
  }
  return height;
}

function checkCharacters({ text }) {
  const character = findUnprintableCharacter(text);
  if (character) throw new InputError(`The sign's font cannot print "${character}" in "${text}".`);
}

/** Draws the paragraphs that have a text, centred vertically in the box, at the largest scale at which they fit. */
export function drawTextBlock(pdf, allParagraphs, { x, y, width, height }) {
  const paragraphs = allParagraphs
    .filter(({ text }) => text)
    .map((paragraph) => ({ ...paragraph, text: paragraph.text.replace(/\s+/g, ' ') }));
  paragraphs.forEach(checkCharacters);

  const scale = TEXT_SCALES.find((candidate) => measureHeight(pdf, paragraphs, { width, scale: candidate }) <= height);
  if (!scale) throw new InputError(`"${paragraphs[0].text}" is too long for a sign. Shorten it.`);

  pdf.y = y + (height - measureHeight(pdf, paragraphs, { width, scale })) / 2;
  for (const paragraph of paragraphs) {
    pdf.text(paragraph.text, x, pdf.y, applyStyle(pdf, paragraph, { width, scale }));
    pdf.y += PARAGRAPH_GAP;
  }
}
