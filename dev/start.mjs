// Publishes the sample catalogue, then runs the content service, Metro for the phone and the browser preview.
import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY, spawnExpo } from './expo.mjs';

const CONTENT_PORT = '4000';
const METRO_PORT = '8081';
const PREVIEW_PORT = '8082';
const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/published');
const BACKGROUND_STDIO = ['ignore', 'inherit', 'inherit'];

const publishArgs = ['backend/src/cli.js', 'publish', 'dev/content', '--output', CONTENT_DIRECTORY];
const { status } = spawnSync(process.execPath, publishArgs, {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, INIT_CWD: ROOT_DIRECTORY },
  stdio: 'inherit',
});
if (status !== 0) process.exit(status ?? 1);

const children = [
  spawn(process.execPath, ['backend/src/server.js'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, CONTENT_DIRECTORY, PORT: CONTENT_PORT },
    stdio: BACKGROUND_STDIO,
  }),
  spawnExpo('dev', ['start', '--port', PREVIEW_PORT], {
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: BACKGROUND_STDIO,
  }),
  // Only the process that inherits the terminal prints the QR code for the phone.
  spawnExpo('frontend', ['start', '--dev-client', '--port', METRO_PORT]),
];

const stopChildren = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopChildren);
for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

console.log(`
  Preview in a browser   http://localhost:${PREVIEW_PORT}
  Metro for the phone    http://localhost:${METRO_PORT}
  Content service        http://localhost:${CONTENT_PORT}

  Press Ctrl-C to stop.
`);
