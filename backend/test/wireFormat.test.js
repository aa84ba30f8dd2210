import { LANGUAGES } from '@meandros/protocol';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashBuffer } from '../src/common/hashing.js';
import {
  assertProblem,
  createImage,
  createPublishedProject,
  DELPHI_ROW,
  PLAN,
  publishPoints,
  readFixture,
  SECOND_SITE_FILES,
  SITES_HEADER,
} from './support/project.js';

const POINTS = 'delphi/points.csv';

const project = await createPublishedProject({
  [POINTS]: [
    'code,title_en,images,audio_en,audio_el,video,subtitles_fr,sign_video',
    '9,Stoa,cover.jpg|red.jpg,en.m4a,el.mp3,v.mp4,fr.vtt,v.mp4',
    '10,Theatre,red.jpg,,,,,',
    '2,Temple,,,,,,',
  ].join('\n'),
  'delphi/floors.csv': 'id,plan_file,label_en,order\nupper,plan.svg,Upper,1\nbasement,plan.svg,Basement,-1',
  'delphi/tours.csv': 'id,point_codes,name_en\nshort,10 | 02,Short visit',
  'delphi/images.csv': 'file_name,credit,alt_en\nred.jpg,A. Photographer,Red wall',
  'delphi/red.jpg': await createImage({ color: 'red' }).jpeg().toBuffer(),
  'delphi/en.m4a': readFixture('tone.m4a'),
  'delphi/el.mp3': readFixture('tone.mp3'),
  'delphi/v.mp4': readFixture('clip.mp4'),
  'delphi/fr.vtt': 'WEBVTT\n',
  'delphi/plan.svg': PLAN,
});
const details = project.readDetails();
const listExtensions = (language) => project.readManifest(language).files.map((file) => file.path.split('.')[1]);

function createBoundaryFiles(ring) {
  return {
    'sites.csv': `${SITES_HEADER},boundary_file\n${DELPHI_ROW},outline.geojson`,
    'delphi/outline.geojson': JSON.stringify({ type: 'Feature', geometry: { type: 'Polygon', coordinates: [ring] } }),
  };
}

test('sorts points by code', () =>
  assert.deepEqual(
    details.points.map((point) => point.code),
    [2, 9, 10],
  ));

test('sorts floors by order', () => assert.deepEqual(project.readSite().floorIds, ['basement', 'upper']));

test("keeps a tour's own order", () => assert.deepEqual(details.tours[0].pointCodes, [10, 2]));

test('keeps the order of sites.csv', async () => {
  const { sites } = (await createPublishedProject(SECOND_SITE_FILES)).readCatalogue();

  assert.deepEqual(
    sites.map((site) => site.slug),
    ['delphi', 'argos'],
  );
});

test('omits the optional fields of a bare point', () => {
  const emptyFields = { texts: {}, audioKeys: {}, audioDurationsSeconds: {}, imageKeys: [], subtitleKeys: {} };

  assert.deepEqual(details.points[0], {
    id: 'delphi-2',
    siteId: 'delphi',
    code: 2,
    titles: { en: 'Temple' },
    ...emptyFields,
  });
});

test('turns the name of a region into its id', () => assert.equal(project.readSite().region, 'central_greece'));

test('turns a known era into its id and keeps any other as written', async () => {
  const points = await publishPoints({ [POINTS]: 'code,title_en,era\n1,Tomb,Bronze Age\n2,Tower,Frankish Period' });

  assert.deepEqual(
    points.map((point) => point.era),
    ['bronze_age', 'Frankish Period'],
  );
});

test('attaches the credit and the alternative text to an image', () => {
  const { credit, altTexts } = details.images[details.points[2].imageKeys[0]];

  assert.deepEqual([credit, altTexts], ['A. Photographer', { en: 'Red wall' }]);
});

test("lists each file once, point by point, with only that language's audio", () => {
  assert.deepEqual(listExtensions('el'), ['json', 'webp', 'jpg', 'svg', 'webp', 'jpg', 'mp3', 'mp4', 'vtt']);
});

test('lists the English audio for a language that has none', () => {
  assert.deepEqual(project.readManifest('ru').files, project.readManifest('en').files);
});

test('lists the Greek files for Greek Sign Language', () => {
  assert.deepEqual(project.readManifest('gsl').files, project.readManifest('el').files);
});

test("gives each file's true size and hash", () => {
  for (const { path, sizeBytes, md5 } of project.readManifest('en').files) {
    assert.deepEqual([project.readFile(path).length, hashBuffer(project.readFile(path))], [sizeBytes, md5]);
  }
});

test("repeats the catalogue's site in all 9 manifests", () => {
  for (const language of LANGUAGES) assert.deepEqual(project.readManifest(language).site, project.readSite());
});

test('reports the size of each language and of the largest', () => {
  const sumSizes = (language) => project.readManifest(language).files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const { packageSizeBytes, packageSizeBytesByLanguage } = project.readSite();

  assert.deepEqual([packageSizeBytesByLanguage.el, packageSizeBytes], [sumSizes('el'), sumSizes('en')]);
});

test('computes bounds of at least 200 m a side', () => {
  const [minLat, minLon, maxLat, maxLon] = project.readSite().bounds;

  assert.ok((maxLat - minLat) * 111_195 >= 200);
  assert.ok((maxLon - minLon) * 111_195 * Math.cos((minLat * Math.PI) / 180) >= 200);
});

test('computes bounds that contain every point', async () => {
  const { bounds } = (
    await createPublishedProject({ [POINTS]: 'code,title_en,lat,lon\n1,Stadium,38.49,22.49' })
  ).readSite();

  assert.ok(bounds[2] > 38.49 && bounds[1] < 22.49);
});

test('publishes a GeoJSON boundary with latitude first', async () => {
  const files = createBoundaryFiles([
    [22.5, 38.48],
    [22.51, 38.48],
    [22.5, 38.49],
  ]);

  assert.deepEqual((await createPublishedProject(files)).readSite().boundary, [
    [38.48, 22.5],
    [38.48, 22.51],
    [38.49, 22.5],
  ]);
});

test('reports a boundary in projected coordinates', () => {
  const files = createBoundaryFiles([
    [369000, 4260000],
    [369100, 4260000],
    [369000, 4260100],
  ]);
  return assertProblem(files, ['sites.csv', 2, 'boundary_file'], /WGS 84/);
});
