const BYTE_UNITS = [
  { key: 'units.gigabytes', bytes: 1e9 },
  { key: 'units.megabytes', bytes: 1e6 },
  { key: 'units.kilobytes', bytes: 1e3 },
];

function splitSeconds(totalSeconds) {
  const rounded = Math.round(totalSeconds);
  return { minutes: Math.floor(rounded / 60), seconds: rounded % 60 };
}

/** Formats quantities for one language; t is that language's translation function. */
export function createFormatters(language, t) {
  // The English interface is British, with the day before the month.
  const locale = language === 'en' ? 'en-GB' : language;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const dateFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', year: 'numeric' });

  const formatNumber = (value) => numberFormat.format(value);
  const formatQuantity = (key, value) =>
    t(key, { value: formatNumber(value < 10 ? Math.round(value * 10) / 10 : Math.round(value)) });

  function formatBytes(byteCount) {
    const unit = BYTE_UNITS.find(({ bytes }) => byteCount >= bytes) ?? BYTE_UNITS.at(-1);
    return formatQuantity(unit.key, byteCount / unit.bytes);
  }

  function formatDistance(meters) {
    return meters < 1000
      ? formatQuantity('units.meters', Math.round(meters))
      : formatQuantity('units.kilometers', meters / 1000);
  }

  function formatDuration(totalSeconds) {
    const { minutes, seconds } = splitSeconds(totalSeconds);
    const parts = [
      minutes > 0 && formatQuantity('units.minutes', minutes),
      (seconds > 0 || minutes === 0) && formatQuantity('units.seconds', seconds),
    ];
    return parts.filter(Boolean).join(' ');
  }

  function formatClock(totalSeconds) {
    const { minutes, seconds } = splitSeconds(totalSeconds);
    return `${minutes}:${String(seconds).padStart(2, '0')}`;
  }

  return {
    formatNumber,
    formatBytes,
    formatDistance,
    formatDuration,
    formatClock,
    formatMinutes: (totalSeconds) => formatQuantity('units.minutes', Math.ceil(totalSeconds / 60)),
    formatPercent: (fraction) => percentFormat.format(Math.floor(fraction * 100) / 100),
    formatDate: (isoString) => dateFormat.format(new Date(isoString)),
  };
}
