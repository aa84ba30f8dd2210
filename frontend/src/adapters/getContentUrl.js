import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 4000;

/** The configured URL or, in development, the computer that serves the bundle. On a phone, localhost is the phone. */
export function getContentUrl() {
  const [developmentHost] = (Constants.expoConfig.hostUri ?? 'localhost').split(':');
  return process.env.EXPO_PUBLIC_CONTENT_URL || `http://${developmentHost}:${DEVELOPMENT_PORT}`;
}
