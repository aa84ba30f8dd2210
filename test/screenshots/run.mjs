// Usage: npm run screenshots -- <outputDirectory> [Playwright options...]
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Missing argument outputDirectory: npm run screenshots -- <outputDirectory>');

const playwrightPath = createRequire(import.meta.url).resolve('@playwright/test/cli');
const { status } = spawnSync(process.execPath, [playwrightPath, 'test', 'test/screenshots', ...playwrightArgs], {
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory) },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
