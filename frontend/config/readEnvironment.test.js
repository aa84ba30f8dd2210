import easConfig from '../eas.json';
import { readEnvironment } from './readEnvironment';

test('defaults to a development build with no environment', () => {
  expect(readEnvironment({}).isProduction).toBe(false);
});

test('accepts an HTTP content URL in a development build', () => {
  expect(() => readEnvironment({ EXPO_PUBLIC_CONTENT_URL: 'http://content.example' })).not.toThrow();
});

test.each([undefined, '', 'http://content.example', 'content.example', 'https://'])(
  'rejects the content URL %j in a production build',
  (contentUrl) => {
    expect(() => readEnvironment({ APP_VARIANT: 'production', EXPO_PUBLIC_CONTENT_URL: contentUrl })).toThrow(
      `EXPO_PUBLIC_CONTENT_URL must be an https:// URL in a production build, received "${contentUrl ?? ''}"`,
    );
  },
);

test('rejects an unknown APP_VARIANT', () => {
  expect(() => readEnvironment({ APP_VARIANT: 'prod' })).toThrow('must be development or production, received "prod"');
});

test('treats an empty Google Maps key as unset', () => {
  const { googleMapsKeys } = readEnvironment({ GOOGLE_MAPS_ANDROID_API_KEY: '', GOOGLE_MAPS_IOS_API_KEY: 'key' });

  expect(googleMapsKeys).toEqual({ android: undefined, ios: 'key' });
});

test('selects a production build for the production profile of eas.json', () => {
  const env = { ...easConfig.build.production.env, EXPO_PUBLIC_CONTENT_URL: 'https://content.example' };

  expect(readEnvironment(env).isProduction).toBe(true);
});
