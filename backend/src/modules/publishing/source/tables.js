import { CONTENT_LANGUAGES, MAX_POINT_COUNT, MAX_SITE_COUNT } from '@meandros/protocol';

export const BOUNDS_COLUMNS = ['min_lat', 'min_lon', 'max_lat', 'max_lon'];

function defineTable({ required = [], optional = [], localized, ...table }) {
  const localizedColumns = localized.flatMap((prefix) => CONTENT_LANGUAGES.map((language) => `${prefix}_${language}`));
  return {
    ...table,
    requiredColumns: required,
    columns: [...new Set([...required, ...optional, ...localizedColumns])],
  };
}

export const SITES_TABLE = defineTable({
  name: 'sites',
  isRequired: true,
  isEmptyInvalid: true,
  rowLimit: { count: MAX_SITE_COUNT, unit: 'sites' },
  required: ['slug', 'type', 'region', 'lat', 'lon', 'cover_image', 'name_en'],
  optional: ['overlay_image', 'boundary_file', ...BOUNDS_COLUMNS],
  localized: ['name', 'description', 'opening_notes'],
});

export const POINTS_TABLE = defineTable({
  name: 'points',
  isRequired: true,
  rowLimit: { count: MAX_POINT_COUNT, unit: 'points a site' },
  required: ['code', 'title_en'],
  optional: ['id', 'images', 'video', 'sign_video', 'era', 'lat', 'lon', 'floor_id', 'x', 'y'],
  localized: ['title', 'text', 'audio', 'subtitles'],
});

export const FLOORS_TABLE = defineTable({
  name: 'floors',
  required: ['id', 'plan_file', 'label_en'],
  optional: ['order'],
  localized: ['label'],
});

export const TOURS_TABLE = defineTable({
  name: 'tours',
  required: ['id', 'point_codes', 'name_en'],
  localized: ['name', 'description'],
});

export const IMAGES_TABLE = defineTable({
  name: 'images',
  required: ['file_name'],
  optional: ['credit'],
  localized: ['alt'],
});

export const CATALOGUE_TABLE = defineTable({
  name: 'catalogue',
  rowLimit: { count: 1, unit: 'row below the header' },
  localized: ['attribution'],
});
