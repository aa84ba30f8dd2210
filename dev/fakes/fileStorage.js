import * as idb from 'idb-keyval';
import mime from 'mime/lite';
import SparkMD5 from 'spark-md5';
import { assertWriteFits } from './freeSpace';
import { fetchSegmentChunks } from './network';

// Fails to load, as the URI of a missing file does on the phone.
const MISSING_FILE_URI = 'blob:missing';

// The app deletes segments at launch, so they need not outlive a reload.
const isPersistent = (path) => !path.startsWith('segments/');

function listParentDirectories(path) {
  return [...path.matchAll(/\//g)].map(({ index }) => path.slice(0, index));
}

/** The phone's file storage in IndexedDB. Blob handles are kept in memory, because getUri is synchronous. */
export async function createFakeFileStorage({ controls }) {
  const database = idb.createStore('meandros-files', 'files');
  const blobsByPath = new Map(await idb.entries(database));
  const urisByPath = new Map();
  const directories = new Set([...blobsByPath.keys()].flatMap(listParentDirectories));

  function getBlob(path) {
    if (!blobsByPath.has(path)) throw new Error(`File ${path} does not exist`);
    return blobsByPath.get(path);
  }

  function getUri(path) {
    if (!blobsByPath.has(path)) return MISSING_FILE_URI;
    if (!urisByPath.has(path)) urisByPath.set(path, URL.createObjectURL(getBlob(path)));
    return urisByPath.get(path);
  }

  function forgetFile(path) {
    URL.revokeObjectURL(urisByPath.get(path));
    urisByPath.delete(path);
    blobsByPath.delete(path);
  }

  async function storeFile(path, parts) {
    const blob = new Blob(parts, { type: mime.getType(path) ?? '' });
    if (isPersistent(path)) await idb.set(path, blob, database);
    forgetFile(path);
    blobsByPath.set(path, blob);
    listParentDirectories(path).forEach((directory) => directories.add(directory));
  }

  async function writeFile(path, parts, existingParts = []) {
    assertWriteFits(controls, path, new Blob(parts).size);
    await storeFile(path, [...existingParts, ...parts]);
  }

  async function removeFiles(paths) {
    if (paths.some(isPersistent)) await idb.delMany(paths, database);
    paths.forEach(forgetFile);
  }

  function listPaths(directory) {
    return directories.has(directory) ? [...blobsByPath.keys()].filter((path) => path.startsWith(`${directory}/`)) : [];
  }

  return {
    getUri,
    readText: async (path) => getBlob(path).text(),
    writeText: (path, text) => writeFile(path, [text]),
    importFile: async (sourceUri, path) => writeFile(path, [await (await fetch(sourceUri)).blob()]),
    listNames: async (directory) => [
      ...new Set(listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0])),
    ],
    getSize: async (path) => blobsByPath.get(path)?.size ?? null,
    getMd5: async (path) => SparkMD5.ArrayBuffer.hash(await getBlob(path).arrayBuffer()),
    getFreeSpaceBytes: async () => controls.getState().freeSpaceBytes,
    append: async (from, to) => writeFile(to, [getBlob(from)], [blobsByPath.get(to) ?? '']),
    async move(from, to) {
      await storeFile(to, [getBlob(from)]);
      await removeFiles([from]);
    },
    remove: (path) => removeFiles(blobsByPath.has(path) ? [path] : listPaths(path)),
    downloadSegment: async (request) => writeFile(request.destination, await fetchSegmentChunks(controls, request)),
    clear: () => removeFiles([...blobsByPath.keys()]),
  };
}
