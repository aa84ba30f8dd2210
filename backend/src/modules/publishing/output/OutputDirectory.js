import { getSiteFilePath } from '@meandros/protocol';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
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
    if (text !== this.readText(relativePath)) await this.#writeAtomically(relativePath, text, { flush: true });
  }

  isPublished(slug, file) {
    return this.#getSize(getSiteFilePath(slug, file.path)) === file.sizeBytes;
  }

  hasFile(slug, file) {
    return this.isPublished(slug, file) || this.#getSize(getStagedPath(slug, file)) === file.sizeBytes;
  }

  async addFile(slug, buffer, extension) {
    const file = describeFile(buffer, extension);
    if (!this.hasFile(slug, file)) await this.#writeAtomically(getStagedPath(slug, file), buffer);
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

  #getSize(relativePath) {
    return statSync(this.resolvePath(relativePath), { throwIfNoEntry: false })?.size;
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

  async #writeAtomically(relativePath, data, options) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${randomUUID()}`;
    await this.#createDirectory(TEMPORARY_DIRECTORY);
    await writeFile(this.resolvePath(temporaryPath), data, options);
    await this.#moveFile(temporaryPath, relativePath);
  }
}
