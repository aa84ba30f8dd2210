import * as v from 'valibot';
import { MAX_FILE_BYTES, MAX_POINT_CODE, MIN_POINT_CODE } from './limits.js';
import { SITE_TYPES } from './vocabulary.js';

export const SCHEMA_VERSION = 1;

const createRangeSchema = (min, max) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const createLanguageMapSchema = (valueSchema) => v.optional(v.record(v.string(), valueSchema), {});

export const SlugSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));
export const PointCodeSchema = v.pipe(createRangeSchema(MIN_POINT_CODE, MAX_POINT_CODE), v.integer());
export const LatitudeSchema = createRangeSchema(-90, 90);
export const LongitudeSchema = createRangeSchema(-180, 180);
export const FractionSchema = createRangeSchema(0, 1);

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const LocalizedTextSchema = createLanguageMapSchema(v.string());
// A file key becomes a path on the phone, so this pattern is also the guard against path traversal.
const FileKeySchema = v.pipe(v.string(), v.regex(/^files\/[0-9a-f]{32}\.[a-z0-9]{1,5}$/));
const ThumbHashSchema = v.pipe(v.string(), v.base64());

export const SiteSchema = v.object({
  id: SlugSchema,
  slug: SlugSchema,
  type: v.picklist(SITE_TYPES),
  names: LocalizedTextSchema,
  descriptions: LocalizedTextSchema,
  openingNotes: LocalizedTextSchema,
  region: v.string(),
  lat: LatitudeSchema,
  lon: LongitudeSchema,
  bounds: v.tuple([LatitudeSchema, LongitudeSchema, LatitudeSchema, LongitudeSchema]),
  boundary: v.optional(v.array(v.tuple([LatitudeSchema, LongitudeSchema]))),
  overlayKey: v.optional(FileKeySchema),
  coverImageKey: FileKeySchema,
  coverThumbnailKey: FileKeySchema,
  coverPlaceholder: v.optional(ThumbHashSchema),
  detailsKey: FileKeySchema,
  floorIds: v.array(v.string()),
  pointCount: CountSchema,
  contentVersion: CountSchema,
  packageSizeBytes: CountSchema,
  packageSizeBytesByLanguage: createLanguageMapSchema(CountSchema),
});

/** An invalid site is dropped, so that it does not take the rest of the catalogue with it. */
export const CatalogueSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  version: CountSchema,
  publishedAt: v.string(),
  attribution: LocalizedTextSchema,
  sites: v.pipe(
    v.array(v.fallback(v.nullable(SiteSchema), null)),
    v.filterItems((site) => site !== null),
  ),
});

export const ManifestSchema = v.object({
  site: SiteSchema,
  files: v.array(
    v.object({
      path: FileKeySchema,
      sizeBytes: v.pipe(CountSchema, v.maxValue(MAX_FILE_BYTES)),
      md5: v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/)),
    }),
  ),
});

const FloorSchema = v.object({
  id: v.string(),
  siteId: SlugSchema,
  label: LocalizedTextSchema,
  planKey: FileKeySchema,
  order: v.number(),
});

const PointSchema = v.object({
  id: v.string(),
  siteId: SlugSchema,
  code: PointCodeSchema,
  titles: LocalizedTextSchema,
  texts: LocalizedTextSchema,
  audioKeys: createLanguageMapSchema(FileKeySchema),
  audioDurationsSeconds: createLanguageMapSchema(v.number()),
  imageKeys: v.array(FileKeySchema),
  videoKey: v.optional(FileKeySchema),
  subtitleKeys: createLanguageMapSchema(FileKeySchema),
  signVideoKey: v.optional(FileKeySchema),
  era: v.optional(v.string()),
  lat: v.optional(LatitudeSchema),
  lon: v.optional(LongitudeSchema),
  floorId: v.optional(v.string()),
  x: v.optional(FractionSchema),
  y: v.optional(FractionSchema),
});

const TourSchema = v.object({
  id: v.string(),
  names: LocalizedTextSchema,
  descriptions: LocalizedTextSchema,
  pointCodes: v.array(PointCodeSchema),
});

const ImageSchema = v.object({
  thumbnailKey: FileKeySchema,
  placeholder: v.optional(ThumbHashSchema),
  altTexts: LocalizedTextSchema,
  credit: v.optional(v.string()),
});

export const DetailsSchema = v.object({
  floors: v.array(FloorSchema),
  points: v.array(PointSchema),
  tours: v.array(TourSchema),
  images: v.record(FileKeySchema, ImageSchema),
});
