const LONG_FILE_SEGMENT_COUNT = 4;

/**
 * Keeps manifest order, whose mix of sizes hides latency, but moves long files to the front. A file's segments
 * are sequential, so a long file that finishes alone leaves the link idle between them.
 */
export function orderFiles(files, segmentBytes) {
  const isLong = (file) => file.sizeBytes > LONG_FILE_SEGMENT_COUNT * segmentBytes;
  return [...files.filter(isLong), ...files.filter((file) => !isLong(file))];
}
