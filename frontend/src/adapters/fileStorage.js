import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, getInfoAsync } from 'expo-file-system/legacy';

const ROOT_DIRECTORY_NAME = 'meandros';
const HTTP_STATUS_PATTERN = /HTTP (\d{3})/;

const getUri = (path) => Paths.join(Paths.document, ROOT_DIRECTORY_NAME, path);
const getFile = (path) => new File(getUri(path));

function getWritableFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function remove(path) {
  const uri = getUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

async function listNames(directoryPath) {
  const directory = new Directory(getUri(directoryPath));
  return directory.exists ? directory.list().map((entry) => entry.name) : [];
}

async function getSize(path) {
  const file = getFile(path);
  return file.exists ? file.size : null;
}

/** Rejects with error.status on a non-2xx reply. A success exposes neither status nor headers. */
function downloadSegment({ url, headers, destination, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const task = File.createDownloadTask(url, getWritableFile(destination), {
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });

    // On Android a cancelled task can stay pending, or can finish later and still write its file.
    signal.addEventListener('abort', () => reject(new Error(`Download of ${url} was aborted`)));
    task
      .downloadAsync()
      .then(() => resolve())
      .catch((error) => {
        const status = HTTP_STATUS_PATTERN.exec(error.message)?.[1];
        reject(status ? Object.assign(error, { status: Number(status) }) : error);
      })
      .then(async () => {
        task.release();
        if (signal.aborted) await remove(destination);
      })
      .catch((error) => console.warn(`Could not clean up the download task of ${url}`, error));
  });
}

/** Every path is relative to one root directory, and every write creates its parent directories. */
export function createFileStorage() {
  return {
    getUri,
    getSize,
    listNames,
    remove,
    downloadSegment,
    readText: async (path) => getFile(path).text(),
    writeText: async (path, text) => getWritableFile(path).write(text),
    importFile: async (sourceUri, path) => new File(sourceUri).copy(getWritableFile(path), { overwrite: true }),
    move: async (from, to) => getFile(from).move(getWritableFile(to), { overwrite: true }),
    append: async (from, to) => getWritableFile(to).write(await getFile(from).bytes(), { append: true }),
    // File.md5 blocks the JavaScript thread, and Paths.availableDiskSpace leaves out purgeable space on iOS.
    getMd5: async (path) => (await getInfoAsync(getUri(path), { md5: true })).md5,
    getFreeSpaceBytes: () => getFreeDiskStorageAsync(),
  };
}
