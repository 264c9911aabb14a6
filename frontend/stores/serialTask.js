/**
 * Wraps a task that brings a system service in line with the app's current state.
 * Runs never overlap, and all requests made during one run share a single further run.
 * task receives an AbortSignal, which it checks before each write.
 */
export function createSerialTask(task) {
  let controller = new AbortController();
  let queueTail = Promise.resolve();
  let waitingRun = null;

  return {
    /** A caller may ignore the returned promise: its rejection is already marked as handled. */
    run() {
      if (waitingRun) return waitingRun;
      const { signal } = controller;
      waitingRun = queueTail.then(() => {
        if (signal.aborted) return undefined;
        waitingRun = null;
        return task(signal);
      });
      queueTail = waitingRun.catch(() => {});
      return waitingRun;
    },

    /** Drops the waiting run, signals the current one, and resolves when that has settled. */
    abort() {
      controller.abort();
      controller = new AbortController();
      waitingRun = null;
      return queueTail;
    },
  };
}
