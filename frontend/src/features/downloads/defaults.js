export const SEGMENT_BYTES = 1024 * 1024;

export const DEFAULT_LIMITS = { workerCount: 5, segmentBytes: SEGMENT_BYTES };

export const DEFAULT_TIMING = { retryDelaysMs: [1000, 3000, 9000], stallTimeoutMs: 30_000, progressIntervalMs: 200 };
