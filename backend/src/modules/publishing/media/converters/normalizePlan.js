import { normalizeSvg } from '../../plans/normalizeSvg.js';
import { readUtf8File } from '../readUtf8File.js';

async function readPlan(file) {
  return normalizeSvg(await readUtf8File(file));
}

export { readPlan as checkFile };

export async function convertFile(file, store) {
  return { files: { main: await store.addBuffer(Buffer.from(await readPlan(file)), 'svg') } };
}
