export const MIN_POINT_CODE = 1;
export const MAX_POINT_CODE = 9999;
export const MAX_SITE_COUNT = 400;
export const MAX_POINT_COUNT = 2000;
export const MAX_CATALOGUE_BYTES = 8_000_000;
export const MAX_FILE_BYTES = 200_000_000;
