import pLimit from 'p-limit';
import { assertNotAborted, runWithController } from '../../api/abort';

/**
 * Runs task(item, signal) for each item, in order, concurrency at a time. The first failure aborts the others.
 * Settles only after every task has, so nothing writes afterwards.
 */
export function runInParallel({ items, concurrency, signal }, task) {
  return runWithController(signal, async (controller) => {
    const errors = [];

    async function runTask(item) {
      try {
        assertNotAborted(controller.signal);
        await task(item, controller.signal);
      } catch (error) {
        errors.push(error);
        controller.abort();
      }
    }

    const limit = pLimit(concurrency);
    await Promise.all(items.map((item) => limit(runTask, item)));
    if (errors.length > 0) throw errors[0];
  });
}
