import path from 'node:path';

/** npm runs scripts in the package's directory and keeps the shell's working directory in INIT_CWD. */
export function resolveUserPath(userPath) {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}
