import { formatBytes, formatCount, formatNumber } from '../../../common/format.js';

const COLUMN_TITLES = ['Language', 'Text', 'Audio', 'Minutes', 'Sign video', 'Download'];
const COLUMN_WIDTH = 12;

function formatRow([language, ...cells]) {
  return `  ${language.padEnd(COLUMN_TITLES[0].length)}${cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join('')}`;
}

function formatSite({ slug, pointCount, languages }) {
  const formatShare = (count) => (count === undefined ? '' : `${count}/${pointCount}`);
  const rows = languages.map((coverage) => [
    coverage.language,
    formatShare(coverage.textCount),
    formatShare(coverage.audioCount),
    formatNumber(coverage.audioSeconds / 60),
    formatShare(coverage.signVideoCount),
    formatBytes(coverage.downloadBytes),
  ]);
  return [`${slug}: ${formatCount(pointCount, 'point')}`, ...[COLUMN_TITLES, ...rows].map(formatRow)].join('\n');
}

export function formatCoverage(sites) {
  const pointCount = sites.reduce((sum, site) => sum + site.pointCount, 0);
  const conclusion = `No problems in ${formatCount(sites.length, 'site')} and ${formatCount(pointCount, 'point')}.`;
  return [...sites.map(formatSite), conclusion].join('\n\n');
}
