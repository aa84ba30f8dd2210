// Preloaded into the command line: kills it, with no clean-up, just before rename number KILL_AT_RENAME.
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

const { rename } = fs;
let renameCount = 0;

fs.rename = (...paths) => {
  renameCount += 1;
  if (renameCount === Number(process.env.KILL_AT_RENAME)) process.kill(process.pid, 'SIGKILL');
  return rename(...paths);
};
syncBuiltinESMExports();
