import { readdirSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';
import { InputError } from '../../../common/errors.js';
import { readSpreadsheet } from '../spreadsheets/readSpreadsheet.js';

const SPREADSHEET_EXTENSIONS = ['csv', 'xlsx'];

// macOS stores accents decomposed, and both macOS and Windows ignore letter case in file names.
const foldName = (name) => name.normalize('NFC').toLowerCase();

const getStats = (filePath) => statSync(filePath, { throwIfNoEntry: false });

/** Finds the editor's files as their own computer would, and never outside the source directory. */
export class SourceDirectory {
  #listings = new Map();

  constructor(directory, problems) {
    if (!getStats(directory)?.isDirectory()) throw new InputError(`The source directory does not exist: ${directory}`);
    this.rootPath = realpathSync.native(directory);
    this.problems = problems;
  }

  /** Returns the file at fileName, which is relative to directoryName, or undefined when there is none. */
  findFile(directoryName, fileName) {
    const relativePath = path.posix.join(directoryName, fileName.replaceAll('\\', '/'));
    const outsideMessage = `The path "${fileName}" is outside the source directory. Copy the file into ${directoryName}/.`;
    if (path.win32.isAbsolute(fileName) || relativePath.startsWith('../')) throw new InputError(outsideMessage);

    let foundPath = this.rootPath;
    for (const name of relativePath.split('/')) {
      foundPath = this.#findEntry(foundPath, name);
      if (!foundPath) return undefined;
    }
    const stats = getStats(foundPath);
    if (!stats?.isFile()) return undefined;

    const absolutePath = realpathSync.native(foundPath);
    if (!absolutePath.startsWith(path.join(this.rootPath, path.sep))) throw new InputError(outsideMessage);
    return {
      absolutePath,
      relativePath,
      extension: path.extname(relativePath).slice(1).toLowerCase(),
      sizeBytes: stats.size,
      // ctime also changes when a program restores a file's mtime.
      fingerprint: `${stats.size}:${stats.mtimeMs}:${stats.ctimeMs}:${stats.ino}`,
    };
  }

  getFile(directoryName, fileName) {
    const file = this.findFile(directoryName, fileName);
    if (!file) throw new InputError(`The file "${fileName}" was not found in ${directoryName}/.`);
    return file;
  }

  /** Returns the table's rows: [] when an optional file is absent, and undefined when the table is unreadable. */
  async readTable(directoryName, table) {
    try {
      const files = SPREADSHEET_EXTENSIONS.map((extension) =>
        this.findFile(directoryName, `${table.name}.${extension}`),
      ).filter(Boolean);
      if (files.length > 1) throw new InputError(`Both ${table.name}.csv and ${table.name}.xlsx exist. Keep only one.`);
      if (files.length === 1) return await readSpreadsheet(files[0], table, this.problems);
      if (table.isRequired) throw new InputError(`The file is missing. Create it, or ${table.name}.xlsx.`);
      return [];
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      this.problems.push({ file: path.posix.join(directoryName, `${table.name}.csv`), message: error.message });
      return undefined;
    }
  }

  #findEntry(directoryPath, name) {
    const candidates = this.#getListing(directoryPath).get(foldName(name)) ?? [];
    const entry =
      candidates.length === 1 ? candidates[0] : candidates.find((candidate) => candidate.normalize('NFC') === name);
    return entry && path.join(directoryPath, entry);
  }

  #getListing(directoryPath) {
    if (!this.#listings.has(directoryPath)) {
      const listing = new Map();
      for (const name of getStats(directoryPath)?.isDirectory() ? readdirSync(directoryPath) : []) {
        listing.set(foldName(name), [...(listing.get(foldName(name)) ?? []), name]);
      }
      this.#listings.set(directoryPath, listing);
    }
    return this.#listings.get(directoryPath);
  }
}
