import cliProgress from 'cli-progress';

/** Calls runOperation(onProgress) and draws the progress on standard error when that is a terminal. */
export async function withProgressBar(runOperation) {
  const format = 'Media {bar} {value}/{total} files, {duration_formatted}';
  const bar = new cliProgress.SingleBar(
    { format, clearOnComplete: true, linewrap: true },
    cliProgress.Presets.shades_classic,
  );
  try {
    return await runOperation(({ completedCount, totalCount }) => {
      if (completedCount === 1) bar.start(totalCount, completedCount);
      else bar.update(completedCount);
    });
  } finally {
    bar.stop();
  }
}
