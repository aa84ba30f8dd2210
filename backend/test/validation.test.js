import assert from 'node:assert/strict';
import { existsSync, symlinkSync } from 'node:fs';
import { test } from 'node:test';
import { assertProblem, DELPHI_ROW, findProblems, JPEG, PLAN, Project, SITES_HEADER } from './support/project.js';

const POINTS = 'delphi/points.csv';
const FLOOR_FILES = { 'delphi/floors.csv': 'id,plan_file,label_en\nground,plan.svg,Ground', 'delphi/plan.svg': PLAN };
const BOUNDED_SITES = `${SITES_HEADER},min_lat,min_lon,max_lat,max_lon\n${DELPHI_ROW},38.48,22.49,38.49,22.51`;

// Each case is the columns after code and title_en, their cells, the reported column and the message.
const INVALID_POINTS = {
  'a missing file': ['images', 'gone.jpg', 'images', /"gone.jpg" was not found in delphi\//],
  'a path above the source directory': ['images', '../../outside.jpg', 'images', /outside the source directory/],
  'an absolute path': ['images', 'C:\\photos\\a.jpg', 'images', /outside the source directory/],
  'a file of the wrong kind': ['audio_en', 'cover.jpg', 'audio_en', /not a supported audio file.*m4a, mp3, wav, flac/],
  'an unknown floor': ['floor_id', 'attic', 'floor_id', /Unknown floor "attic".*ground/],
  'a plan position without a floor': ['x,y', '0.5,0.5', 'floor_id', /required because x/],
  'a plan position beyond the plan': ['floor_id,x,y', 'ground,50,0.5', 'x', /from 0 to 1, found "50"/],
  'a latitude without a longitude': ['lat,lon', '38.482,', 'lon', /required because lat/],
  'swapped coordinates': ['lat,lon', '22.501,38.482', 'lat', /swapped/],
  'a position outside the bounds': ['lat,lon', '38.482,22.6', 'lon', /outside the site's bounds/],
};

for (const [description, [columns, cells, column, message]] of Object.entries(INVALID_POINTS)) {
  test(`reports a point with ${description}`, () => {
    const files = {
      'sites.csv': BOUNDED_SITES,
      ...FLOOR_FILES,
      [POINTS]: `code,title_en,${columns}\n1,Temple,${cells}`,
    };
    return assertProblem(files, [POINTS, 2, column], message);
  });
}

for (const code of ['0', '10000', '-3', '1.5', '1.000', '12a']) {
  test(`reports the code ${code}`, () =>
    assertProblem({ [POINTS]: `code,title_en\n${code},Temple` }, [POINTS, 2, 'code'], /whole number from 1 to 9999/));
}

test('reports a duplicate code with the row that has it first', () =>
  assertProblem({ [POINTS]: 'code,title_en\n12,Temple\n012,Stoa' }, [POINTS, 3, 'code'], /Duplicate code "12": row 2/));

test('reports a duplicate point id', () =>
  assertProblem({ [POINTS]: 'code,title_en,id\n1,Temple,\n2,Stoa,delphi-1' }, [POINTS, 3, 'id'], /Duplicate id/));

test('reports an empty required cell', () =>
  assertProblem({ [POINTS]: 'code,title_en\n1,' }, [POINTS, 2, 'title_en'], /required/));

test('reports a missing required column once', () =>
  assertProblem({ [POINTS]: 'code\n1\n2' }, [POINTS, 1, 'title_en'], /required column is missing/));

test('suggests the right name for a misspelt column', () =>
  assertProblem({ [POINTS]: 'code,title_en,adio_fr\n1,Temple,' }, [POINTS, 1, 'adio_fr'], /Did you mean "audio_fr"/));

test('reports a repeated column', () =>
  assertProblem({ [POINTS]: 'code,title_en,Title_EN\n1,a,b' }, [POINTS, 1, 'title_en'], /appears twice/));

test('reports a point far from a site that has no bounds', () =>
  assertProblem({ [POINTS]: 'code,title_en,lat,lon\n1,Temple,37.482,22.501' }, [POINTS, 2, 'lat'], /more than 25 km/));

test('reports an unknown point in a tour', () =>
  assertProblem(
    { 'delphi/tours.csv': 'id,point_codes,name_en\nshort,1|7,Short' },
    ['delphi/tours.csv', 2, 'point_codes'],
    /no point with code 7/,
  ));

test('reports a site without points.csv', () => assertProblem({ [POINTS]: null }, [POINTS], /missing/));

test('reports a duplicate slug', () =>
  assertProblem(
    { 'sites.csv': `${SITES_HEADER}\n${DELPHI_ROW}\n${DELPHI_ROW}` },
    ['sites.csv', 3, 'slug'],
    /Duplicate/,
  ));

test('reports a slug that is a path', () =>
  assertProblem({ 'sites.csv': `${SITES_HEADER}\n../${DELPHI_ROW}` }, ['sites.csv', 2, 'slug'], /found "..\/delphi"/));

test('reports a site with swapped coordinates', () =>
  assertProblem(
    { 'sites.csv': `${SITES_HEADER}\ndelphi,site,Crete,22.5,38.4,cover.jpg,Delphi` },
    ['sites.csv', 2, 'lat'],
    /swapped/,
  ));

test('reports an overlay without bounds', () =>
  assertProblem(
    { 'sites.csv': `${SITES_HEADER},overlay_image\n${DELPHI_ROW},cover.jpg` },
    ['sites.csv', 2, 'min_lat'],
    /needs the bounds/,
  ));

test('reports inverted bounds', () =>
  assertProblem(
    { 'sites.csv': BOUNDED_SITES.replace('38.49', '38.47') },
    ['sites.csv', 2, 'min_lat'],
    /less than max_lat/,
  ));

test('reports a symbolic link out of the source directory', async () => {
  const project = new Project({ '../outside.jpg': JPEG, [POINTS]: 'code,title_en,images\n1,Temple,link.jpg' });
  symlinkSync(`${project.directory}/outside.jpg`, `${project.sourceDirectory}/delphi/link.jpg`);

  assert.match((await findProblems(project))[0].message, /outside the source directory/);
});

test('reports the problems of every spreadsheet and of the media in one run', async () => {
  const project = new Project({
    'sites.csv': `${SITES_HEADER}\n${DELPHI_ROW.replace('site', 'ruin')}`,
    [POINTS]: 'code,title_en,images\n0,Temple,broken.jpg\n2,,gone.jpg',
    'delphi/broken.jpg': 'not an image',
  });

  assert.deepEqual(
    (await findProblems(project)).map(({ file, row, column }) => `${file} ${row} ${column}`),
    [`${POINTS} 2 code`, `${POINTS} 2 images`, `${POINTS} 3 title_en`, `${POINTS} 3 images`, 'sites.csv 2 type'],
  );
});

test('creates no output directory for invalid spreadsheets', async () => {
  const project = new Project({ [POINTS]: 'code,title_en\n0,Temple' });
  await findProblems(project);

  assert.equal(existsSync(project.outputDirectory), false);
});

test('reports a sites.csv without sites', () => assertProblem({ 'sites.csv': SITES_HEADER }, ['sites.csv'], /no rows/));

test('reports a tour without points', () =>
  assertProblem(
    { 'delphi/tours.csv': 'id,point_codes,name_en\nshort,|,Short' },
    ['delphi/tours.csv', 2, 'point_codes'],
    /empty/,
  ));
