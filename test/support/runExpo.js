import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend');

const BASE_ENV = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
};

export const PRODUCTION_ENV = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_CONTENT_URL: 'https://content.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};

/** Runs the Expo command line offline, without the developer's variables or .env file, and returns its output. */
export function runExpo(args, { cwd = FRONTEND_DIRECTORY, env } = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...BASE_ENV, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
