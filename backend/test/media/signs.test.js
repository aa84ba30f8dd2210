import jsQR from 'jsqr';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import sharp from 'sharp';
import { exportSigns } from '../../src/modules/signs/exportSigns.js';
import { Project } from '../support/project.js';

const LONG_TITLE =
  'The treasury of the Athenians, built after the battle of Marathon on the first bend of the Sacred Way';

async function exportPoints(...rows) {
  const { directory, sourceDirectory } = new Project({
    'delphi/points.csv': ['code;title_en;title_el', ...rows].join('\n'),
  });
  const outputPath = `${directory}/signs.pdf`;
  await exportSigns({ sourceDirectory, slug: 'delphi', outputPath });
  return outputPath;
}

const pdfPath = await exportPoints(
  '9999;Stoa;',
  '12;Temple of Apollo;Ναός του Απόλλωνα',
  `305;${LONG_TITLE};Ὁ θησαυρὸς τῶν Ἀθηναίων`,
);

async function decodePage(pageNumber) {
  const png = execFileSync('pdftoppm', ['-png', '-r', '72', '-f', pageNumber, '-singlefile', pdfPath]);
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

function readPageText(pageNumber) {
  return String(execFileSync('pdftotext', ['-f', pageNumber, '-l', pageNumber, pdfPath, '-'])).replace(/\s+/g, ' ');
}

test('the rendered pages hold the QR code of each point, in order', async () => {
  assert.deepEqual(await Promise.all([1, 2, 3].map(decodePage)), [
    'guide:delphi:12',
    'guide:delphi:305',
    'guide:delphi:9999',
  ]);
});

test('a sign has its number and its title in Greek and English', () => {
  assert.match(readPageText(1), /Meandros 12 Ναός του Απόλλωνα Temple of Apollo/);
});

test('a long title is printed whole on its own page', () => {
  assert.ok(readPageText(2).includes(LONG_TITLE));
});

test('a page is A5 inside a 3 mm bleed', () => {
  assert.match(String(execFileSync('pdfinfo', ['-box', pdfPath])), /TrimBox: +8\.50 +8\.50 +428\.03 +603\.78/);
});

test('refuses a title that cannot fit', async () => {
  await assert.rejects(exportPoints(`7;${LONG_TITLE.repeat(9)};`), /Point 7: .*too long for a sign/);
});

test('refuses a character that the font lacks', async () => {
  await assert.rejects(exportPoints('7;Temple 庙;'), /Point 7: .*cannot print "庙"/);
});
