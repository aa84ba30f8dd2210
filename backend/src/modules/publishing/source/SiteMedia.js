import { MAX_FILE_BYTES } from '@meandros/protocol';
import { InputError } from '../../../common/errors.js';
import { createFileLimitError, findConverterName, isCopied, listExtensions } from '../media/converters.js';

/** Collects the media files that one site's cells name. Cells that name the same file share one asset. */
export class SiteMedia {
  #assetsByKey = new Map();

  constructor(sourceDirectory, slug) {
    this.sourceDirectory = sourceDirectory;
    this.slug = slug;
  }

  get assets() {
    return [...this.#assetsByKey.values()];
  }

  /** Returns a cell parser whose value is the asset of the named file. */
  createParser(mediaKind) {
    return (fileName, location) => {
      const file = this.sourceDirectory.getFile(this.slug, fileName);
      const converterName = findConverterName(mediaKind, file.extension);
      if (!converterName) {
        throw new InputError(
          `"${fileName}" is not a supported ${mediaKind} file. Use one of: ${listExtensions(mediaKind).join(', ')}.`,
        );
      }
      if (isCopied(converterName) && file.sizeBytes > MAX_FILE_BYTES) {
        throw createFileLimitError(file.sizeBytes);
      }

      const key = `${converterName}:${file.absolutePath}`;
      if (!this.#assetsByKey.has(key)) this.#assetsByKey.set(key, { slug: this.slug, file, converterName, location });
      return this.#assetsByKey.get(key);
    };
  }
}
