import { ERAS, REGIONS } from '@meandros/protocol';

export function getRegionLabel(region, t) {
  return REGIONS.includes(region) ? t(`regions.${region}`) : region;
}

export function getEraLabel(era, t) {
  return ERAS.includes(era) ? t(`eras.${era}`) : era;
}
