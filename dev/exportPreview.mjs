import { exportBundle } from './exportBundle.mjs';

await exportBundle('dev', ['--platform', 'web']);
