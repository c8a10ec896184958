const AFTER_CHANGE_MS = 1500;
const FIRST_RETRY_MS = 2000;
const LONGEST_WAIT_MS = 120_000;

/**
 * Decides when `sync(shouldYield)` runs, one run at a time. `sync` resolves to whether it succeeded, and never rejects.
 * Nothing runs until `start()`.
 */
export function createScheduler(sync) {
  let isStarted = false;
  let failures = 0;
  let timer;
  let dueAt = Infinity;
  let running = Promise.resolve();
  let waiting = null;

  function cancelTimer() {
    clearTimeout(timer);
    dueAt = Infinity;
  }

  /** Only ever brings the next run forward, so steady typing cannot put a backup off. */
  function runWithin(delay) {
    if (!isStarted || Date.now() + delay >= dueAt) return;
    cancelTimer();
    dueAt = Date.now() + delay;
    timer = setTimeout(runNow, delay);
  }

  async function run() {
    waiting = null;
    cancelTimer();
    if (!isStarted) return false;
    const succeeded = await sync(() => !isStarted || waiting !== null);
    failures = succeeded ? 0 : failures + 1;
    runWithin(succeeded ? LONGEST_WAIT_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_WAIT_MS));
    return succeeded;
  }

  /** Resolves with the outcome of a run that starts after this call. */
  function runNow() {
    waiting ??= running = running.then(run);
    return waiting;
  }

  return {
    runNow,
    afterChange: () => runWithin(AFTER_CHANGE_MS),
    start() {
      isStarted = true;
      return runNow();
    },
    /** Resolves once no run is under way. */
    stop() {
      isStarted = false;
      cancelTimer();
      return running;
    },
  };
}
