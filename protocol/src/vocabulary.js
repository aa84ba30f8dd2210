export const SITE_TYPES = ['site', 'museum'];

// The app translates these ids and shows any other region or era as written.
export const REGIONS = [
  'attica',
  'central_greece',
  'central_macedonia',
  'crete',
  'eastern_macedonia_and_thrace',
  'epirus',
  'ionian_islands',
  'north_aegean',
  'peloponnese',
  'south_aegean',
  'thessaly',
  'western_greece',
  'western_macedonia',
];

export const ERAS = [
  'neolithic',
  'bronze_age',
  'geometric',
  'archaic',
  'classical',
  'hellenistic',
  'roman',
  'byzantine',
  'ottoman',
  'modern',
];
