import { assertNotAborted, runWithTimeout } from '../../api/abort';
import { createUniqueId } from './createUniqueId';
import { getInstalledFilePath, getPartialKey, SEGMENTS_DIRECTORY } from './installedPaths';

// iOS loads a whole file into memory to hash it.
const MAX_HASHED_FILE_BYTES = 25_000_000;
const RANGE_NOT_SATISFIABLE = 416;

/**
 * Returns attemptDownload({ resetRetries }), which continues file from the length of its partial file and gives
 * it its final name once it is verified. onProgress receives the bytes of file received so far.
 */
export function createFileDownload({ fileStorage, slug, file, url, segmentBytes, stallTimeoutMs, signal, onProgress }) {
  const finalPath = getInstalledFilePath(slug, file.path);
  const partialPath = getInstalledFilePath(slug, getPartialKey(file.path));
  let highestPartialBytes = 0;
  let usesRange = true;

  async function discardPartialFile() {
    await fileStorage.remove(partialPath);
    onProgress(0);
  }

  function requestSegment({ start, length, destination }) {
    // A compressed reply would make offsets meaningless.
    const headers = { 'Accept-Encoding': 'identity' };
    if (length < file.sizeBytes) headers.Range = `bytes=${start}-${start + length - 1}`;

    return runWithTimeout({ name: url, timeoutMs: stallTimeoutMs, signal }, (request) =>
      fileStorage.downloadSegment({
        url,
        headers,
        destination,
        signal: request.signal,
        onProgress(receivedBytes) {
          if (request.signal.aborted) return;
          request.restartTimeout();
          onProgress(Math.min(start + receivedBytes, file.sizeBytes));
        },
      }),
    );
  }

  // The native task exposes no status on success, so the size of the reply tells what the server sent.
  async function downloadSegment(start) {
    const length = Math.min(usesRange ? segmentBytes : Infinity, file.sizeBytes - start);
    const destination = `${SEGMENTS_DIRECTORY}/${createUniqueId()}`;
    try {
      await requestSegment({ start, length, destination });
      const receivedBytes = await fileStorage.getSize(destination);
      const isWholeFile = receivedBytes === file.sizeBytes;
      if (!isWholeFile && receivedBytes !== length) {
        throw new Error(
          `Size mismatch for ${file.path} at ${start}: expected ${length} bytes, received ${receivedBytes}`,
        );
      }
      if (isWholeFile || start === 0) await fileStorage.move(destination, partialPath);
      else await fileStorage.append(destination, partialPath);
    } catch (error) {
      onProgress(start);
      if (error.status === RANGE_NOT_SATISFIABLE) {
        usesRange = false;
        await discardPartialFile();
      }
      throw error;
    } finally {
      await fileStorage.remove(destination);
    }
  }

  async function verifyPartialFile(partialBytes) {
    if (partialBytes !== file.sizeBytes) {
      await discardPartialFile();
      throw new Error(`Size mismatch for ${file.path}: expected ${file.sizeBytes} bytes, stored ${partialBytes}`);
    }
    if (file.sizeBytes > MAX_HASHED_FILE_BYTES) return;

    const md5 = await fileStorage.getMd5(partialPath);
    if (md5 !== file.md5) {
      await discardPartialFile();
      throw new Error(`MD5 mismatch for ${file.path}: expected ${file.md5}, received ${md5}`);
    }
  }

  return async function attemptDownload({ resetRetries }) {
    assertNotAborted(signal);
    let partialBytes = await fileStorage.getSize(partialPath);
    while (partialBytes === null || partialBytes < file.sizeBytes) {
      await downloadSegment(partialBytes ?? 0);
      partialBytes = await fileStorage.getSize(partialPath);
      if (partialBytes > highestPartialBytes) {
        highestPartialBytes = partialBytes;
        resetRetries();
      }
    }
    await verifyPartialFile(partialBytes);
    await fileStorage.move(partialPath, finalPath);
    onProgress(file.sizeBytes);
  };
}
