import { redirectSystemPath } from './redirectSystemPath';

test('sends a QR payload to the link route', () => {
  expect(redirectSystemPath({ path: 'guide:delphi:5' })).toBe('/link?payload=guide%3Adelphi%3A5');
});

test.each(['guide://expo-development-client/?url=x', 'guide:///', '/site/delphi'])('leaves %s unchanged', (path) => {
  expect(redirectSystemPath({ path })).toBe(path);
});
