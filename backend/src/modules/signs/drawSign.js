import { formatQrPayload, SYMBOL_PATH, SYMBOL_VIEW_BOX_SIZE } from '@meandros/protocol';
import { drawQrCode } from './drawQrCode.js';
import { drawTextBlock } from './drawTextBlock.js';
import { BLEED, COLORS, CONTENT_WIDTH, MARGIN, SIGN_HEIGHT, SIGN_WIDTH } from './layout.js';

const PANEL_HEIGHT = 262;
const SYMBOL_SIZE = 36;
const FRIEZE_REPEAT_COUNT = 24;
const FRIEZE_PATH = 'M0.5 7V0.5H6.5V4.5H4.5V2.5H2.5V6.5H9';
const FRIEZE_WIDTH_UNITS = 8;
const FRIEZE_HEIGHT_UNITS = 7;
const QR_SIZE = 126;
const QR_TOP = SIGN_HEIGHT - MARGIN - QR_SIZE;
// At least 4 modules of the smallest QR version, which scanners need as a blank border.
const QUIET_ZONE = 24;

function drawPath(pdf, path, { x, y, scale }) {
  pdf.save().translate(x, y).scale(scale).path(path).lineWidth(1).stroke(COLORS.accent).restore();
}

function drawFrieze(pdf, bottom) {
  const step = SIGN_WIDTH / FRIEZE_REPEAT_COUNT;
  const scale = step / FRIEZE_WIDTH_UNITS;
  // One more repeat on each side fills the bleed.
  for (let index = -1; index <= FRIEZE_REPEAT_COUNT; index += 1) {
    drawPath(pdf, FRIEZE_PATH, { x: index * step, y: bottom - FRIEZE_HEIGHT_UNITS * scale, scale });
  }
}

function drawNumberPanel(pdf, code) {
  pdf.rect(-BLEED, -BLEED, SIGN_WIDTH + 2 * BLEED, PANEL_HEIGHT + BLEED).fill(COLORS.dark);
  drawFrieze(pdf, PANEL_HEIGHT - 9);
  drawPath(pdf, SYMBOL_PATH, { x: MARGIN, y: MARGIN, scale: SYMBOL_SIZE / SYMBOL_VIEW_BOX_SIZE });

  const options = { baseline: 'alphabetic', lineBreak: false, features: ['lnum'] };
  pdf.font('serifBold').fillColor(COLORS.light).fontSize(25);
  pdf.text('Meandros', MARGIN + SYMBOL_SIZE + 13, MARGIN + 27, options);
  pdf.fontSize(code < 1000 ? 152 : 140).text(String(code), MARGIN - 5, PANEL_HEIGHT - 48, options);
}

function drawTitles(pdf, titles) {
  const [mainTitle, secondTitle] = new Set([titles.el, titles.en].filter(Boolean));
  const paragraphs = [
    { text: mainTitle, font: 'serifBold', size: 34, color: COLORS.text },
    { text: secondTitle, font: 'serif', size: 27, color: COLORS.textMuted },
  ];
  const y = PANEL_HEIGHT + 10;
  drawTextBlock(pdf, paragraphs, { x: MARGIN, y, width: CONTENT_WIDTH, height: QR_TOP - QUIET_ZONE - y - 10 });
}

function drawFooter(pdf, site, code) {
  pdf.rect(MARGIN, QR_TOP - QUIET_ZONE - 1, CONTENT_WIDTH, 0.75).fill(COLORS.border);
  drawQrCode(pdf, formatQrPayload(site.slug, code), { x: MARGIN, y: QR_TOP, size: QR_SIZE, color: COLORS.dark });

  const x = MARGIN + QR_SIZE + QUIET_ZONE;
  const width = SIGN_WIDTH - MARGIN - x;
  const instructions = [
    {
      text: `Σαρώστε τον κωδικό ή πληκτρολογήστε το ${code} στην εφαρμογή Meandros.`,
      font: 'sansBold',
      size: 14,
      color: COLORS.text,
    },
    { text: `Scan the code or type ${code} in the Meandros app.`, font: 'sans', size: 14, color: COLORS.text },
  ];
  drawTextBlock(pdf, instructions, { x, y: QR_TOP - 4, width, height: 98 });

  const siteName = [...new Set([site.names.el, site.names.en].filter(Boolean))].join(' · ');
  const caption = { text: siteName, font: 'sans', size: 10.5, color: COLORS.textMuted };
  drawTextBlock(pdf, [caption], { x, y: QR_TOP + 100, width, height: 38 });
}

/** Adds one page: the sign with a bleed on every side. */
export function drawSign(pdf, site, point) {
  pdf.addPage({ size: [SIGN_WIDTH + 2 * BLEED, SIGN_HEIGHT + 2 * BLEED], margin: 0 });
  pdf.page.dictionary.data.TrimBox = [BLEED, BLEED, BLEED + SIGN_WIDTH, BLEED + SIGN_HEIGHT];
  pdf.translate(BLEED, BLEED);

  drawNumberPanel(pdf, point.code);
  drawTitles(pdf, point.titles);
  drawFooter(pdf, site, point.code);
}
