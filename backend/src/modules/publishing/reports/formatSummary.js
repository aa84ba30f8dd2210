import { formatBytes, formatCount } from '../../../common/format.js';
import { RETENTION_DAYS } from '../prune.js';

const MAX_LISTED_CODE_COUNT = 10;

function formatCodes(codes, verb) {
  if (codes.length === 0) return undefined;
  if (codes.length > MAX_LISTED_CODE_COUNT) return `${formatCount(codes.length, 'point')} ${verb}`;
  return `${codes.length === 1 ? 'point' : 'points'} ${codes.join(', ')} ${verb}`;
}

function formatUpdate({ slug, addedCodes, changedCodes, removedCodes }) {
  const changes = [
    formatCodes(addedCodes, 'added'),
    formatCodes(changedCodes, 'changed'),
    formatCodes(removedCodes, 'removed'),
  ];
  return `Updated  ${slug}: ${changes.filter(Boolean).join('; ') || 'site information, floors or tours changed'}`;
}

function formatConclusion({ hasChanges, version }, isDryRun) {
  if (isDryRun) return hasChanges ? 'Dry run: nothing was written.' : 'Dry run: nothing would change.';
  return hasChanges
    ? `Published catalogue version ${version}.`
    : `No changes. The catalogue stays at version ${version}.`;
}

export function formatPublishSummary(summary, { isDryRun }) {
  return [
    ...summary.addedSites.map(({ slug, pointCount }) => `Added    ${slug}: ${formatCount(pointCount, 'point')}`),
    ...summary.updatedSites.map(formatUpdate),
    ...summary.removedSlugs.map((slug) => `Removed  ${slug}`),
    `${formatCount(summary.unchangedSiteCount, 'site')} unchanged, ${formatCount(summary.newFileCount, 'new file')} (${formatBytes(summary.newFileBytes)}).`,
    formatConclusion(summary, isDryRun),
  ].join('\n');
}

export function formatPruneSummary({ deletedCount, deletedBytes, retainedCount }) {
  return (
    `Deleted ${formatCount(deletedCount, 'file')} (${formatBytes(deletedBytes)}). ` +
    `Kept ${formatCount(retainedCount, 'file')} unreferenced for less than ${RETENTION_DAYS} days.`
  );
}
