import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo command line in a workspace, offline and without telemetry. */
export function spawnExpo(workspace, args, { env, stdio = 'inherit' } = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio,
  });
}
