import { createI18n } from '../../i18n/i18n';
import { createFormatters } from './createFormatters';

test.each([
  ['en', 'formatBytes', 1_840_000, '1.8 MB'],
  ['fr', 'formatBytes', 1_840_000, '1,8 Mo'],
  ['ru', 'formatBytes', 21_400_000, '21 МБ'],
  ['en', 'formatDistance', 43.4, '43 m'],
  ['de', 'formatDistance', 1250, '1,3 km'],
  ['en', 'formatDuration', 130, '2 min 10 s'],
  ['en', 'formatDuration', 119.7, '2 min'],
  ['en', 'formatClock', 65, '1:05'],
  ['en', 'formatPercent', 0.999, '99%'],
  ['en', 'formatDate', '2026-05-14T12:00:00Z', '14 May 2026'],
  ['el', 'formatDate', '2026-05-14T12:00:00Z', '14 Μαΐου 2026'],
])('in %s, %s(%s) is "%s"', (language, functionName, value, expectedText) => {
  const formatters = createFormatters(language, createI18n(language).t);

  expect(formatters[functionName](value).replace(/\s/g, ' ')).toBe(expectedText);
});
