import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

const MAX_CHUNK_BYTES = 1_000_000;

export function hashBuffer(buffer) {
  return createHash('md5').update(buffer).digest('hex');
}

/** A stream allocates a whole chunk for each read, so a small file gets small chunks. */
export async function hashFile({ absolutePath, sizeBytes }) {
  const hash = createHash('md5');
  const highWaterMark = Math.min(sizeBytes + 1, MAX_CHUNK_BYTES);
  for await (const chunk of createReadStream(absolutePath, { highWaterMark })) hash.update(chunk);
  return hash.digest('hex');
}
