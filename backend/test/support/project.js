import { CatalogueSchema, DetailsSchema, getManifestPath, getSiteFilePath, ManifestSchema } from '@meandros/protocol';
import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import * as v from 'valibot';
import { InvalidContentError } from '../../src/common/errors.js';
import { hashBuffer } from '../../src/common/hashing.js';
import { publish } from '../../src/modules/publishing/index.js';

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'meandros-test-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true, force: true }));

export const createTemporaryDirectory = () => mkdtempSync(path.join(rootDirectory, 'case-'));
export const readFixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

export function createImage({ width = 30, height = 20, color = 'tan' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

export const JPEG = await createImage().jpeg().toBuffer();
export const PLAN = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30"><rect width="40" height="30"/></svg>';
export const SITES_HEADER = 'slug,type,region,lat,lon,cover_image,name_en';
export const DELPHI_ROW = 'delphi,site,Central Greece,38.482,22.501,cover.jpg,Delphi';
export const SECOND_SITE_FILES = {
  'sites.csv': `${SITES_HEADER}\n${DELPHI_ROW}\nargos,site,Peloponnese,37.63,22.72,cover.jpg,Argos`,
  'argos/cover.jpg': JPEG,
  'argos/points.csv': 'code,title_en\n1,Theatre',
};

const DEFAULT_FILES = {
  'sites.csv': `${SITES_HEADER}\n${DELPHI_ROW}`,
  'delphi/cover.jpg': JPEG,
  'delphi/points.csv': 'code,title_en\n1,Temple',
};

/** A source directory with the one site "delphi", plus files, and its output directory. null omits a default file. */
export class Project {
  constructor(files = {}) {
    this.directory = createTemporaryDirectory();
    this.sourceDirectory = path.join(this.directory, 'source');
    this.outputDirectory = path.join(this.directory, 'output');
    this.writeFiles({ ...DEFAULT_FILES, ...files });
  }

  writeFiles(files) {
    for (const [relativePath, content] of Object.entries(files).filter(([, value]) => value !== null)) {
      const filePath = path.join(this.sourceDirectory, relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    }
  }

  publish(options) {
    return publish({ sourceDirectory: this.sourceDirectory, outputDirectory: this.outputDirectory, ...options });
  }

  getOutputPath(relativePath) {
    return path.join(this.outputDirectory, relativePath);
  }

  readCatalogue() {
    return v.parse(CatalogueSchema, JSON.parse(readFileSync(this.getOutputPath('catalogue.json'))));
  }

  readSite(slug = 'delphi') {
    return this.readCatalogue().sites.find((site) => site.slug === slug);
  }

  readManifest(language, slug = 'delphi') {
    return v.parse(ManifestSchema, JSON.parse(readFileSync(this.getOutputPath(getManifestPath(slug, language)))));
  }

  readFile(fileKey, slug = 'delphi') {
    return readFileSync(this.getOutputPath(getSiteFilePath(slug, fileKey)));
  }

  readDetails(slug = 'delphi') {
    return v.parse(DetailsSchema, JSON.parse(this.readFile(this.readSite(slug).detailsKey, slug)));
  }

  /** Returns the hash and mtime of every file in the output directory, by path. */
  snapshotOutput() {
    const entries = readdirSync(this.outputDirectory, { recursive: true })
      .map((relativePath) => [relativePath, statSync(this.getOutputPath(relativePath))])
      .filter(([, stats]) => stats.isFile())
      .map(([relativePath, stats]) => [
        relativePath,
        [hashBuffer(readFileSync(this.getOutputPath(relativePath))), stats.mtimeMs],
      ]);
    return Object.fromEntries(entries);
  }
}

export async function createPublishedProject(files, options) {
  const project = new Project(files);
  await project.publish(options);
  return project;
}

export async function publishPoints(files) {
  return (await createPublishedProject(files)).readDetails().points;
}

export async function findProblems(project) {
  const error = await project.publish().then(
    () => assert.fail('Expected publish to reject'),
    (reason) => reason,
  );
  if (!(error instanceof InvalidContentError)) throw error;
  return error.problems;
}

/** Asserts that the source has exactly one problem, at [file, row, column], and that its message matches. */
export async function assertProblem(files, expectedLocation, expectedMessage) {
  const problems = await findProblems(new Project(files));
  assert.deepEqual(
    problems.map(({ file, row, column }) => [file, row, column].filter(Boolean)),
    [expectedLocation],
  );
  assert.match(problems[0].message, expectedMessage);
}
