/** Unique on this device, and safe in a file name. */
export function createUniqueId() {
  return `${Date.now()}-${Math.random().toString(36).slice(2, 10)}`;
}
