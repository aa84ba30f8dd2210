import { InputError } from '../../../common/errors.js';
import { createUniquenessCheck, parseCode, parseNumber } from './cellParsers.js';
import { readPoints } from './readPoints.js';
import { FLOORS_TABLE, IMAGES_TABLE, POINTS_TABLE, TOURS_TABLE } from './tables.js';

function readFloors(rows, media) {
  const checkId = createUniquenessCheck('id');
  const floors = rows.map((row, index) => {
    const id = row.read('id');
    checkId(row, id);
    return {
      id,
      label: row.readLanguages('label'),
      plan: row.read('plan_file', media.createParser('plan')),
      order: row.read('order', parseNumber) ?? index,
    };
  });
  return floors.sort((first, second) => first.order - second.order);
}

function readTourPointCodes(row, points) {
  const listedCodes = new Set();

  function parseTourPoint(text) {
    const code = parseCode(text);
    if (listedCodes.has(code)) throw new InputError(`The tour lists point ${code} twice.`);
    if (points && !points.some((point) => point.code === code)) {
      throw new InputError(`Unknown tour stop: the site has no point with code ${code}.`);
    }
    listedCodes.add(code);
    return code;
  }

  return row.readList('point_codes', parseTourPoint, { isRequired: true });
}

function readTours(rows, points) {
  const checkId = createUniquenessCheck('id');
  return rows.map((row) => {
    const id = row.read('id');
    checkId(row, id);
    return {
      id,
      names: row.readLanguages('name'),
      descriptions: row.readLanguages('description'),
      pointCodes: readTourPointCodes(row, points),
    };
  });
}

/** Returns a map from an image's absolute path to its credit and alternative texts. */
function readImageDescriptions(rows, sourceDirectory, slug) {
  const checkFileName = createUniquenessCheck('file_name');
  const descriptionsByPath = new Map();
  for (const row of rows) {
    const file = row.read('file_name', (fileName) => sourceDirectory.getFile(slug, fileName));
    if (file && checkFileName(row, file.relativePath)) {
      descriptionsByPath.set(file.absolutePath, { altTexts: row.readLanguages('alt'), credit: row.read('credit') });
    }
  }
  return descriptionsByPath;
}

/** Reads the spreadsheets in one site's directory. */
export async function readSiteTables(site, sourceDirectory, media) {
  const [floorRows, pointRows, tourRows = [], imageRows = []] = await Promise.all(
    [FLOORS_TABLE, POINTS_TABLE, TOURS_TABLE, IMAGES_TABLE].map((table) => sourceDirectory.readTable(site.slug, table)),
  );
  const floors = floorRows && readFloors(floorRows, media);
  const points = pointRows && readPoints(pointRows, { site, floors, media });
  return {
    floors,
    points,
    tours: readTours(tourRows, points),
    imageDescriptionsByPath: readImageDescriptions(imageRows, sourceDirectory, site.slug),
  };
}
