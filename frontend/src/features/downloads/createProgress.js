import { sumFileSizes } from './fetchPackage';

/** Adds up the progress of plannedFiles and calls onChange at most once every intervalMs. */
export function createProgress({ plannedFiles, intervalMs, onChange }) {
  const bytesByPath = new Map(plannedFiles.map((file) => [file.path, file.storedBytes]));
  const bytesTotal = sumFileSizes(plannedFiles);
  let bytesDone = plannedFiles.reduce((sum, file) => sum + file.storedBytes, 0);
  let timer = null;
  let isStopped = false;

  const getSnapshot = () => ({ bytesDone, bytesTotal });

  function setFileBytes(path, bytes) {
    bytesDone += bytes - bytesByPath.get(path);
    bytesByPath.set(path, bytes);
    if (timer !== null || isStopped) return;
    timer = setTimeout(() => {
      timer = null;
      onChange(getSnapshot());
    }, intervalMs);
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { getSnapshot, getRemainingBytes: () => bytesTotal - bytesDone, setFileBytes, stop };
}
