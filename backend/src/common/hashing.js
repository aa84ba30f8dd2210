import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

export function hashBuffer(buffer) {
  return createHash('md5').update(buffer).digest('hex');
}

export async function hashFile(filePath) {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}
