export { RootLayout as default } from '../src/screens/root/RootLayout';
export { ErrorScreen as ErrorBoundary } from '../src/screens/root/ErrorScreen';

// A link opens on top of the main tabs, so Back leads to the site list.
export const unstable_settings = { anchor: '(tabs)' };
