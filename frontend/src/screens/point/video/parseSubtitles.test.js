import { getSubtitleText, parseSubtitles } from './parseSubtitles';

test('reads a file with a BOM, CRLF, a note and markup', () => {
  const webVtt =
    '\uFEFFWEBVTT\r\n\r\nNOTE draft\r\n\r\n1\r\n00:00:01.000 --> 00:00:02.500\r\n<v Guide>Pan &amp; <i>Apollo</i>\r\n';

  expect(parseSubtitles(webVtt)).toEqual([{ startSeconds: 1, endSeconds: 2.5, text: 'Pan & Apollo' }]);
});

test('shows nothing between cues', () => {
  expect(getSubtitleText([{ startSeconds: 1, endSeconds: 2, text: 'Pan' }], 2)).toBe('');
});
