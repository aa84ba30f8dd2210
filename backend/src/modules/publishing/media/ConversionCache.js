import { hashFile } from '../../../common/hashing.js';

// Increase this when a converter's output changes, so that every file is converted again.
const CACHE_VERSION = 4;
// An interrupted publish repeats at most this much work.
const SAVE_INTERVAL_MS = 30_000;

/**
 * Remembers each source file's hash by its fingerprint, and each conversion by the source's hash. An untouched file is
 * therefore not read, and a copied or renamed one is read but not converted.
 */
export class ConversionCache {
  /** Without writeCache, the cache lives only in memory. */
  constructor(savedCache, writeCache) {
    const { sources = {}, conversions = {} } = savedCache?.version === CACHE_VERSION ? savedCache : {};
    this.sourcesByPath = new Map(Object.entries(sources));
    this.conversionsByKey = new Map(Object.entries(conversions));
    this.writeCache = writeCache;
    this.hasChanges = false;
    this.saveTime = Date.now();
  }

  async hashSource({ file }) {
    if (this.#findSourceHash(file)) return;
    this.sourcesByPath.set(file.relativePath, {
      fingerprint: file.fingerprint,
      md5: await hashFile(file),
    });
    this.hasChanges = true;
  }

  findConversion(asset) {
    return this.conversionsByKey.get(this.#getConversionKey(asset));
  }

  async addConversion(asset) {
    this.conversionsByKey.set(this.#getConversionKey(asset), asset.conversion);
    this.hasChanges = true;
    if (Date.now() - this.saveTime > SAVE_INTERVAL_MS) await this.save();
  }

  async save() {
    if (!this.hasChanges) return;
    this.hasChanges = false;
    this.saveTime = Date.now();
    await this.writeCache?.({
      version: CACHE_VERSION,
      sources: Object.fromEntries(this.sourcesByPath),
      conversions: Object.fromEntries(this.conversionsByKey),
    });
  }

  #findSourceHash({ relativePath, fingerprint }) {
    const source = this.sourcesByPath.get(relativePath);
    return source?.fingerprint === fingerprint ? source.md5 : undefined;
  }

  #getConversionKey({ converterName, file }) {
    return `${converterName}:${this.#findSourceHash(file)}.${file.extension}`;
  }
}
