/** Long operations work in batches, so that the interface can render between them. */
export const BATCH_SIZE = 500;

export function splitIntoBatches(items) {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/**
 * Never call this inside a database task: Android suspends timers in the background, which would
 * block the database queue. Each statement already yields.
 */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that takes a count of finished items and reports the finished fraction. */
export function createProgressCounter(totalCount, onProgress) {
  let finishedCount = 0;
  return (count) => {
    finishedCount += count;
    onProgress(finishedCount / totalCount);
  };
}

/** Runs task(onProgress). Meanwhile the store's progress is a fraction, and otherwise null. */
export async function trackProgress(setState, task) {
  setState({ progress: 0 });
  try {
    return await task((progress) => setState({ progress }));
  } finally {
    setState({ progress: null });
  }
}
