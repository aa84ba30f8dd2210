import { getWaitReason } from './downloadRecord';
import { INSUFFICIENT_SPACE } from './freeSpace';

function toStoredError({ message, shortfallBytes }) {
  return shortfallBytes ? { code: INSUFFICIENT_SPACE, message, shortfallBytes } : { code: 'transfer_failed', message };
}

/** Runs one transfer at a time, and aborts it as soon as it is cancelled or the network does not allow it. */
export function createScheduler({ storedDownloads, store, connectivity, preferences, keepAwake, runTransfer }) {
  let job = null;
  let isStarted = false;
  let isAwake = false;

  function getRunnableTransfers() {
    if (!isStarted) return [];
    const conditions = { networkType: connectivity.getState().networkType, wifiOnly: preferences.getState().wifiOnly };
    const transfers = Object.values(storedDownloads.getState().transfers);
    return transfers.filter((transfer) => !transfer.error && !getWaitReason(transfer, conditions));
  }

  function setAwake(shouldBeAwake) {
    if (shouldBeAwake === isAwake) return;
    isAwake = shouldBeAwake;
    if (isAwake) keepAwake.activate();
    else keepAwake.deactivate();
  }

  async function runJob(transfer, signal) {
    store.setActiveTransferId(transfer.id);
    if (!transfer.hasStarted) storedDownloads.updateTransfer(transfer, { hasStarted: true });
    try {
      await runTransfer(transfer, signal);
    } catch (error) {
      if (!signal.aborted) await storedDownloads.updateTransfer(transfer, { error: toStoredError(error) });
    }
    job = null;
    store.setActiveTransferId(null);
    schedule();
  }

  function schedule() {
    const transfers = getRunnableTransfers();
    setAwake(transfers.length > 0);
    if (job) {
      if (!transfers.some((transfer) => transfer.id === job.transferId)) job.controller.abort();
    } else if (transfers.length > 0) {
      // job is set before runJob, whose state changes call schedule again.
      job = { transferId: transfers[0].id, controller: new AbortController() };
      job.completion = runJob(transfers[0], job.controller.signal);
    }
  }

  for (const input of [storedDownloads, connectivity, preferences]) input.subscribe(schedule);

  function start() {
    isStarted = true;
    schedule();
  }

  async function stop() {
    isStarted = false;
    schedule();
    await job?.completion;
  }

  return { start, stop };
}
