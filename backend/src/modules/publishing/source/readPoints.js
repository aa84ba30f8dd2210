import { InputError } from '../../../common/errors.js';
import { createUniquenessCheck, parseCode, parseEra, parseFraction } from './cellParsers.js';
import { readPointPosition } from './coordinates.js';

function findFloorId(text, floors) {
  // An unreadable floors table has its own problem, which would otherwise repeat for every point.
  if (!floors) return text;

  const floor = floors.find(({ id }) => id?.toLowerCase() === text.toLowerCase());
  if (floor) return floor.id;
  const floorIds = floors.map(({ id }) => id).join(', ');
  throw new InputError(
    `Unknown floor "${text}". ${floorIds ? `The site's floors are: ${floorIds}.` : 'Add it to floors.csv.'}`,
  );
}

function readPlanPosition(row, floors) {
  row.requireTogether(['x', 'y']);
  if (row.has('x') && !row.has('floor_id')) row.addProblem('floor_id', 'A value is required because x has one.');
  return {
    floorId: row.read('floor_id', (text) => findFloorId(text, floors)),
    x: row.read('x', parseFraction),
    y: row.read('y', parseFraction),
  };
}

function readPointMedia(row, media) {
  const subtitles = row.readLanguages('subtitles', media.createParser('subtitles'));
  if (Object.keys(subtitles).length > 0 && !row.has('video') && !row.has('sign_video')) {
    row.addProblem('video', 'A value is required because the point has subtitles.');
  }
  return {
    audio: row.readLanguages('audio', media.createParser('audio')),
    images: row.readList('images', media.createParser('image')),
    video: row.read('video', media.createParser('video')),
    signVideo: row.read('sign_video', media.createParser('video')),
    subtitles,
  };
}

export function readPoints(rows, { site, floors, media }) {
  const checkCode = createUniquenessCheck('code');
  const checkId = createUniquenessCheck('id');

  const points = rows.map((row) => {
    const code = row.read('code', parseCode);
    const id = row.read('id') ?? `${site.slug}-${code}`;
    if (checkCode(row, code) && code) checkId(row, id);
    return {
      id,
      code,
      titles: row.readLanguages('title'),
      texts: row.readLanguages('text'),
      era: row.read('era', parseEra),
      position: readPointPosition(row, site),
      planPosition: readPlanPosition(row, floors),
      ...readPointMedia(row, media),
    };
  });
  return points.sort((first, second) => first.code - second.code);
}
