import { once } from 'node:events';
import { spawnExpo } from './expo.mjs';

/** Runs `expo export` in a workspace and rejects if it fails. */
export async function exportBundle(workspace, args, { env, stdio } = {}) {
  const child = spawnExpo(workspace, ['export', ...args], { env: { EXPO_UNSTABLE_HEADLESS: '1', ...env }, stdio });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo export in workspace "${workspace}" exited with code ${exitCode}`);
}
