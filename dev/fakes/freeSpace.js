/** Throws as a full disk does when a write of sizeBytes exceeds the free space that controls state. */
export function assertWriteFits(controls, path, sizeBytes) {
  const { freeSpaceBytes } = controls.getState();
  if (sizeBytes > freeSpaceBytes) {
    throw new Error(`No space left for ${path}: ${sizeBytes} bytes to write, ${freeSpaceBytes} free`);
  }
}
