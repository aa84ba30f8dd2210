import { MAX_FILE_BYTES } from '@meandros/protocol';
import { hashBuffer } from '../../../common/hashing.js';
import { createFileLimitError } from '../media/converters.js';

/** Returns the manifest entry of a file with these bytes. */
export function describeFile(buffer, extension) {
  if (buffer.length > MAX_FILE_BYTES) throw createFileLimitError(buffer.length);
  const md5 = hashBuffer(buffer);
  return { path: `files/${md5}.${extension}`, sizeBytes: buffer.length, md5 };
}

/** The file store of validate and --dry-run, which need each file's name and size but not its bytes. */
export const DISCARDING_FILE_STORE = {
  hasFile: () => true,
  addFile: async (slug, buffer, extension) => describeFile(buffer, extension),
};
