import Constants from 'expo-constants';
import { getContentUrl } from './getContentUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_CONTENT_URL;
  Constants.expoConfig.hostUri = 'laptop.example:8081';
});

test('prefers the configured URL', () => {
  process.env.EXPO_PUBLIC_CONTENT_URL = 'https://content.example';

  expect(getContentUrl()).toBe('https://content.example');
});

test('defaults to port 4000 of the computer that serves the bundle', () => {
  expect(getContentUrl()).toBe('http://laptop.example:4000');
});

test('treats the empty value of .env.example as unset', () => {
  process.env.EXPO_PUBLIC_CONTENT_URL = '';

  expect(getContentUrl()).toBe('http://laptop.example:4000');
});
