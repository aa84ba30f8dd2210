import {
  ERAS,
  FractionSchema,
  LatitudeSchema,
  LongitudeSchema,
  MAX_POINT_CODE,
  MIN_POINT_CODE,
  PointCodeSchema,
  REGIONS,
  SITE_TYPES,
  SlugSchema,
} from '@meandros/protocol';
import * as v from 'valibot';
import { InputError } from '../../../common/errors.js';

const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
// Three zeros are excluded, because "1.000" is 1 in one locale and 1000 in another.
const CODE_PATTERN = /^(\d+)([.,]00?)?$/;

function checkValue(schema, value, { text, expected }) {
  if (!v.is(schema, value)) throw new InputError(`Expected ${expected}, found "${text}".`);
  return value;
}

function convertToNumber(text) {
  const normalizedText = text.replace(',', '.').replace('−', '-');
  return NUMBER_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

function createNumberParser(schema, expected) {
  return (text) => checkValue(schema, convertToNumber(text), { text, expected });
}

/** "Bronze Age" becomes the id bronze_age. A value that matches no id stays as written. */
function createVocabularyParser(ids) {
  return (text) => {
    const id = text
      .toLowerCase()
      .replace('&', ' and ')
      .replace(/[\s_-]+/g, '_');
    return ids.includes(id) ? id : text;
  };
}

export const parseNumber = createNumberParser(v.pipe(v.number(), v.finite()), 'a number');
export const parseLatitude = createNumberParser(LatitudeSchema, 'a latitude from -90 to 90, such as 37.9715');
export const parseLongitude = createNumberParser(LongitudeSchema, 'a longitude from -180 to 180, such as 23.7267');
export const parseFraction = createNumberParser(FractionSchema, 'a number from 0 to 1');
export const parseRegion = createVocabularyParser(REGIONS);
export const parseEra = createVocabularyParser(ERAS);

export function parseCode(text) {
  const expected = `a whole number from ${MIN_POINT_CODE} to ${MAX_POINT_CODE}`;
  return checkValue(PointCodeSchema, Number(CODE_PATTERN.exec(text)?.[1]), { text, expected });
}

export function parseSlug(text) {
  const expected = 'Latin letters and digits joined by single hyphens, such as "ancient-olympia"';
  return checkValue(SlugSchema, text.toLowerCase(), { text, expected });
}

export function parseSiteType(text) {
  return checkValue(v.picklist(SITE_TYPES), text.toLowerCase(), { text, expected: SITE_TYPES.join(' or ') });
}

/** Returns a function that records a row's value and reports one that an earlier row has. */
export function createUniquenessCheck(column) {
  const rowNumbersByValue = new Map();

  return function checkUniqueness(row, value) {
    if (value === undefined) return true;
    const key = String(value).toLowerCase();
    if (rowNumbersByValue.has(key)) {
      row.addProblem(column, `Duplicate ${column} "${value}": row ${rowNumbersByValue.get(key)} has it too.`);
      return false;
    }
    rowNumbersByValue.set(key, row.number);
    return true;
  };
}
