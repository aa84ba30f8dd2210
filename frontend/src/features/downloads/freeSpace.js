// Room for the segments in flight, the manifest and the stored state.
export const FREE_SPACE_MARGIN_BYTES = 10_000_000;

export const INSUFFICIENT_SPACE = 'insufficient_space';

/** Rejects with error.shortfallBytes, the space that the visitor must free, unless remainingBytes fit. */
export async function assertFreeSpace(fileStorage, remainingBytes) {
  const requiredBytes = remainingBytes + FREE_SPACE_MARGIN_BYTES;
  const freeBytes = await fileStorage.getFreeSpaceBytes();
  if (freeBytes >= requiredBytes) return;

  const error = new Error(`Insufficient space: ${requiredBytes} bytes are required, ${freeBytes} are free`);
  throw Object.assign(error, { shortfallBytes: requiredBytes - freeBytes });
}
