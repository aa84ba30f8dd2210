import { MAX_CATALOGUE_BYTES } from '@meandros/protocol';
import { formatBytes, formatNumber } from '../../common/format.js';

export function findCatalogueSizeProblems(catalogue) {
  const sizeBytes = Buffer.byteLength(JSON.stringify(catalogue));
  if (sizeBytes <= MAX_CATALOGUE_BYTES) return [];

  const message =
    `The catalogue would be at least ${formatNumber(sizeBytes)} bytes. The limit is ${formatBytes(MAX_CATALOGUE_BYTES)}. ` +
    'Shorten the descriptions or simplify the boundaries.';
  return [{ file: 'sites.csv', message, isLimit: true }];
}
