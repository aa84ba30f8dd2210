import { getSiteFilePath } from '@meandros/protocol';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describeFile } from './describeFile.js';

/** The publisher's own state. Neither server serves it, and a copy to another host leaves it out. */
export const STATE_DIRECTORY = '.publisher';
const TEMPORARY_DIRECTORY = `${STATE_DIRECTORY}/temporary`;
const STAGING_DIRECTORY = `${STATE_DIRECTORY}/staging`;

const getStagedPath = (slug, file) => `${STAGING_DIRECTORY}/${slug}/${file.path}`;

/** Every file appears by rename, so a reader sees all of it or none. New media waits in a staging directory. */
export class OutputDirectory {
  #createdDirectories = new Set();

  constructor(rootPath) {
    this.rootPath = rootPath;
  }

  resolvePath(relativePath) {
    return path.join(this.rootPath, relativePath);
  }

  readText(relativePath) {
    const filePath = this.resolvePath(relativePath);
    return existsSync(filePath) ? readFileSync(filePath, 'utf8') : undefined;
  }

  /** Returns undefined for a missing or damaged file, which the next publish writes again. */
  readJson(relativePath) {
    const text = this.readText(relativePath);
    try {
      return JSON.parse(text);
    } catch {
      return undefined;
    }
  }

  /** Leaves an identical file untouched. */
  async writeJson(relativePath, value) {
    const text = JSON.stringify(value);
    if (text === this.readText(relativePath)) return;

    // nginx's ETag and rsync compare only the size and the mtime in whole seconds, so each version gets a later second.
    const previousMtimeMs = this.#getStats(relativePath)?.mtimeMs ?? 0;
    const mtimeSeconds = Math.floor(Math.max(Date.now(), previousMtimeMs + 1000) / 1000);
    const temporaryPath = await this.#writeTemporaryFile(text, { flush: true });
    await utimes(this.resolvePath(temporaryPath), mtimeSeconds, mtimeSeconds);
    await this.#moveFile(temporaryPath, relativePath);
  }

  isPublished(slug, file) {
    return this.#getStats(getSiteFilePath(slug, file.path))?.size === file.sizeBytes;
  }

  hasFile(slug, file) {
    return this.isPublished(slug, file) || this.#getStats(getStagedPath(slug, file))?.size === file.sizeBytes;
  }

  async addFile(slug, buffer, extension) {
    const file = describeFile(buffer, extension);
    if (!this.hasFile(slug, file))
      await this.#moveFile(await this.#writeTemporaryFile(buffer), getStagedPath(slug, file));
    return file;
  }

  async publishStagedFile(slug, file) {
    await this.#moveFile(getStagedPath(slug, file), getSiteFilePath(slug, file.path));
  }

  async removeWorkingFiles() {
    for (const directory of [TEMPORARY_DIRECTORY, STAGING_DIRECTORY]) {
      await rm(this.resolvePath(directory), { recursive: true, force: true });
    }
    this.#createdDirectories.clear();
  }

  #getStats(relativePath) {
    return statSync(this.resolvePath(relativePath), { throwIfNoEntry: false });
  }

  async #createDirectory(relativePath) {
    if (this.#createdDirectories.has(relativePath)) return;
    await mkdir(this.resolvePath(relativePath), { recursive: true });
    this.#createdDirectories.add(relativePath);
  }

  async #moveFile(fromPath, toPath) {
    await this.#createDirectory(path.dirname(toPath));
    await rename(this.resolvePath(fromPath), this.resolvePath(toPath));
  }

  async #writeTemporaryFile(data, options) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;
    await this.#createDirectory(TEMPORARY_DIRECTORY);
    await writeFile(this.resolvePath(temporaryPath), data, options);
    return temporaryPath;
  }
}
