import { formatQrPayload, parseQrPayload } from './qrPayload.js';

test('parses the payload that it formats', () => {
  expect(parseQrPayload(formatQrPayload('acropolis-of-athens', 12))).toEqual({ slug: 'acropolis-of-athens', code: 12 });
});

test('ignores surrounding white space', () => {
  expect(parseQrPayload(' guide:delphi:5\r\n')).toEqual({ slug: 'delphi', code: 5 });
});

test.each([
  '',
  'https://example.org',
  'guide:delphi',
  'guide::5',
  'guide:delphi:0',
  'guide:delphi:10000',
  'guide:delphi:5:6',
  'guide:../delphi:5',
  'guide:delphi:five',
])('rejects %j', (payload) => {
  expect(parseQrPayload(payload)).toBeNull();
});
