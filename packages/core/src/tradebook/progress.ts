const DEFAULT_BATCH_SIZE = 200;
/** For items that each hold many rows. */
export const CONTRACT_BATCH_SIZE = 10;
const TIME_SLICE_MS = 40;

/** Long work awaits this between batches, with its progress from 0 to 1. It rejects once the work is cancelled. */
export type ProgressReporter = (progress: number) => Promise<void>;

export function ignoreProgress(): Promise<void> {
  return Promise.resolve();
}

/** Hermes has no workers, so the reporter yields to the event loop after each time slice. */
export function createProgressReporter(signal: AbortSignal, onProgress: (progress: number) => void): ProgressReporter {
  let sliceStartMs = performance.now();
  return async (progress) => {
    if (!signal.aborted && performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal.aborted) throw new Error('signal was aborted');
  };
}

/** Maps a step's own progress onto the range from `start` to `end` of the whole. */
export function scaleProgress(reportProgress: ProgressReporter, start: number, end: number): ProgressReporter {
  return (progress) => reportProgress(start + progress * (end - start));
}

export async function processInBatches<Item>(
  items: readonly Item[],
  reportProgress: ProgressReporter,
  processItem: (item: Item) => void,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await reportProgress(startIndex / items.length);
    items.slice(startIndex, startIndex + batchSize).forEach(processItem);
  }
}
