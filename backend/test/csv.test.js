import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProblem, createPublishedProject, JPEG, publishPoints, SITES_HEADER } from './support/project.js';

const POINTS = 'delphi/points.csv';
const EQUIVALENT_FILES = {
  commas: 'code,title_en,lat,lon\n12,Temple,38.482,22.501\n',
  'semicolons and decimal commas': 'code;title_en;lat;lon\n12;Temple;38,482;22,501',
  tabs: 'code\ttitle_en\tlat\tlon\n12\tTemple\t38.482\t22.501',
  'a BOM and CRLF': '\uFEFFcode,title_en,lat,lon\r\n12,Temple,38.482,22.501\r\n',
  'capitals and stray spaces': ' Code ,TITLE EN,Lat\u00A0,lon\n 12 , Temple ,38.482 , 22.501',
  'a title above the header': 'Delphi, points, 2026\n\ncode;title_en;lat;lon\n12;Temple;38.482;22.501',
  'empty rows and columns': ',,,,,\n,code,,title_en,lat,lon,\n\n,,,,,\n,12,,Temple,38.482,22.501,\n,,,,,',
  'a leading zero in the code': 'code,title_en,lat,lon\n012,Temple,38.482,22.501',
  'a decimal code': 'code,title_en,lat,lon\n12.0,Temple,38.482,22.501',
  'a column of remarks': 'code,title_en,lat,lon,Remarks\n12,Temple,38.482,22.501,checked',
  'a column whose name starts with #':
    'code,title_en,lat,lon,# Status\n12,Temple,38.482,22.501,check\n,,,,more to come',
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads a file with ${description}`, async () => {
    const points = await publishPoints({ [POINTS]: content });

    assert.deepEqual(
      points.map(({ code, titles, lat, lon }) => [code, titles.en, lat, lon]),
      [[12, 'Temple', 38.482, 22.501]],
    );
  });
}

test('keeps line breaks, delimiters and quotation marks inside a cell', async () => {
  const [point] = await publishPoints({ [POINTS]: 'code,title_en,text_en\r\n1,Temple,"One; two,\r\n\r\n""three"""' });

  assert.equal(point.texts.en, 'One; two,\n\n"three"');
});

test('keeps the commas of a single column that a semicolon locale saved', async () => {
  const project = await createPublishedProject({ 'catalogue.csv': 'attribution_en\nEphorate of Phocis, 2026' });

  assert.deepEqual(project.readCatalogue().attribution, { en: 'Ephorate of Phocis, 2026' });
});

test('accepts any letter case in the slug and the type', async () => {
  const project = await createPublishedProject({
    'sites.csv': `${SITES_HEADER}\nDelphi, Museum ,Crete,38.48,22.5,cover.jpg,Delphi`,
  });

  assert.equal(project.readSite('delphi').type, 'museum');
});

const FILE_NAMES = {
  'decomposed accents from macOS': ['Ναός.jpg', 'Ναός.jpg'.normalize('NFD')],
  'another letter case': ['img_1.jpg', 'IMG_1.JPG'],
  'a Windows path separator': ['photos\\a.jpg', 'photos/a.jpg'],
};

for (const [description, [cell, fileName]] of Object.entries(FILE_NAMES)) {
  test(`finds a file name with ${description}`, async () => {
    const [point] = await publishPoints({
      [POINTS]: `code,title_en,images\n1,Temple,${cell}`,
      [`delphi/${fileName}`]: JPEG,
    });

    assert.equal(point.imageKeys.length, 1);
  });
}

for (const encoding of ['latin1', 'utf16le']) {
  test(`says how to save a ${encoding} file`, () =>
    assertProblem(
      { [POINTS]: Buffer.from('code,title_en\n1,Trésor', encoding) },
      [POINTS],
      /not UTF-8.*Save As > "CSV UTF-8"/,
    ));
}

test('numbers rows as the spreadsheet does, counting a multi-line cell once', () =>
  assertProblem({ [POINTS]: 'Points\n\ncode,title_en\n1,"a\nb"\n\nx,Stoa' }, [POINTS, 6, 'code'], /found "x"/));

test('reports an unclosed quotation mark instead of merging rows', () =>
  assertProblem({ [POINTS]: 'code,title_en\n1,"Temple\n2,Stoa' }, [POINTS, 2], /quotation mark/));

test('reports a value beyond the last named column', () =>
  assertProblem({ [POINTS]: 'code,title_en\n1,Temple, of Apollo' }, [POINTS, 2, '3'], /column has no name/));

test('reports a file without a header', () => assertProblem({ [POINTS]: '' }, [POINTS], /No header row/));
