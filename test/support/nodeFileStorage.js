import { createHash } from 'node:crypto';
import fs from 'node:fs';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { assertWriteFits } from '../../dev/fakes/freeSpace';
import { fetchSegmentChunks } from '../../dev/fakes/network';

async function readSource(sourceUri) {
  if (sourceUri.startsWith('file:')) return fs.readFileSync(fileURLToPath(sourceUri));
  return Buffer.from(await (await fetch(sourceUri)).arrayBuffer());
}

/** The file storage adapter over real files in rootDirectory. controls supply free space and the network type. */
export function createNodeFileStorage({ rootDirectory, controls }) {
  const resolvePath = (path) => nodePath.join(rootDirectory, path);
  const readFile = (path) => fs.readFileSync(resolvePath(path));

  function prepareWrite(path) {
    fs.mkdirSync(nodePath.dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  function writeFile(path, bytes, flag = 'w') {
    assertWriteFits(controls, path, bytes.length);
    fs.writeFileSync(prepareWrite(path), bytes, { flag });
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    readText: async (path) => readFile(path).toString(),
    writeText: async (path, text) => writeFile(path, Buffer.from(text)),
    importFile: async (sourceUri, path) => writeFile(path, await readSource(sourceUri)),
    listNames: async (path) => (fs.existsSync(resolvePath(path)) ? fs.readdirSync(resolvePath(path)) : []),
    getSize: async (path) => fs.statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    getMd5: async (path) => createHash('md5').update(readFile(path)).digest('hex'),
    getFreeSpaceBytes: async () => controls.getState().freeSpaceBytes,
    append: async (from, to) => writeFile(to, readFile(from), 'a'),
    move: async (from, to) => fs.renameSync(resolvePath(from), prepareWrite(to)),
    remove: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),
    downloadSegment: async (request) =>
      writeFile(request.destination, Buffer.concat(await fetchSegmentChunks(controls, request))),
  };
}
