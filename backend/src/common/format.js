const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatBytes(sizeBytes) {
  return sizeBytes < 1e6 ? `${Math.ceil(sizeBytes / 1e3)} KB` : `${formatNumber(sizeBytes / 1e6)} MB`;
}
