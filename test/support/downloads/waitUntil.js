import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;

/** Polls condition until it is truthy. describeState adds the last state to the timeout's message. */
export async function waitUntil(condition, { timeoutMs = 20_000, describeState = () => '' } = {}) {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Timeout after ${timeoutMs} ms for ${condition} ${describeState()}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
