import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const CLI_PATH = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

/** Runs the command line as npm does for a user whose shell is in project.directory. */
export function runCli(project, commandLine, env) {
  const options = { encoding: 'utf8', env: { ...process.env, INIT_CWD: project.directory, ...env } };
  return spawnSync(process.execPath, [CLI_PATH, ...commandLine.split(' ')], options);
}
