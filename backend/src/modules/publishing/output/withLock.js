import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { InputError } from '../../../common/errors.js';
import { STATE_DIRECTORY } from './OutputDirectory.js';

const HEARTBEAT_INTERVAL_MS = 5000;
const STALE_LOCK_AGE_MS = 60_000;
const HOST_NAME = encodeURIComponent(os.hostname());

function isProcessRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** A killed process on this host frees its lock at once. The age covers other hosts and reused process ids. */
function isLockHeld(lockPath) {
  const [pid, hostName] = path.basename(lockPath).split('@');
  const stats = statSync(lockPath, { throwIfNoEntry: false });
  if (!stats || Date.now() - stats.mtimeMs > STALE_LOCK_AGE_MS) return false;
  return hostName !== HOST_NAME || isProcessRunning(Number(pid));
}

/** Each run creates its own lock file before it looks for others, so two runs cannot both see none. */
export async function withLock(output, runOperation) {
  const lockDirectory = output.resolvePath(`${STATE_DIRECTORY}/locks`);
  const lockPath = path.join(lockDirectory, `${process.pid}@${HOST_NAME}@${randomUUID()}`);
  mkdirSync(lockDirectory, { recursive: true });
  writeFileSync(lockPath, '');
  // This throws and ends the process if it was suspended for so long that another run removed its lock.
  const heartbeat = setInterval(() => utimesSync(lockPath, new Date(), new Date()), HEARTBEAT_INTERVAL_MS);

  try {
    const otherLockPaths = readdirSync(lockDirectory)
      .map((name) => path.join(lockDirectory, name))
      .filter((otherLockPath) => otherLockPath !== lockPath);
    if (otherLockPaths.some(isLockHeld)) {
      throw new InputError(
        `Another publish or prune is running in ${output.rootPath}. Try again when it has finished.`,
      );
    }
    for (const staleLockPath of otherLockPaths) rmSync(staleLockPath, { force: true });
    return await runOperation();
  } finally {
    clearInterval(heartbeat);
    rmSync(lockPath, { force: true });
  }
}
