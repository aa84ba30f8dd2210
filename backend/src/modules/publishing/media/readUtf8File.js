import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { InputError } from '../../../common/errors.js';

export async function readUtf8File(file) {
  const buffer = await readFile(file.absolutePath);
  if (!isUtf8(buffer)) throw new InputError('The file is not UTF-8 text. Save it again with the encoding UTF-8.');
  return new TextDecoder().decode(buffer);
}
