import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createScheduler } from '../../../src/sync/scheduler.js';

const TICK_MS = 500;

/** `runTimes` collects the mock clock's time at each sync. */
async function startScheduler(context, syncResult) {
  context.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const runTimes = [];
  const scheduler = createScheduler(async () => {
    runTimes.push(Date.now());
    return syncResult;
  });
  await scheduler.start();

  async function advanceClock(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      context.mock.timers.tick(TICK_MS);
      await flushPromises();
    }
  }
  return { scheduler, runTimes, advanceClock };
}

test('retries with exponential backoff', async (context) => {
  const { runTimes, advanceClock } = await startScheduler(context, false);
  await advanceClock(15_000);
  assert.deepEqual(runTimes, [0, 2000, 6000, 14_000]);
});

test('a second change does not postpone the scheduled sync', async (context) => {
  const { scheduler, runTimes, advanceClock } = await startScheduler(context, true);
  scheduler.afterChange();
  await advanceClock(1000);
  scheduler.afterChange();
  await advanceClock(5000);
  assert.deepEqual(runTimes, [0, 1500]);
});

test('does not sync after stop', async (context) => {
  const { scheduler, runTimes, advanceClock } = await startScheduler(context, false);
  await scheduler.stop();
  scheduler.afterChange();
  await advanceClock(10_000);
  assert.deepEqual(runTimes, [0]);
});

test('never runs two syncs concurrently', async () => {
  const events = [];
  const scheduler = createScheduler(async () => {
    events.push('start');
    await flushPromises();
    events.push('end');
    return true;
  });
  scheduler.start();
  await Promise.resolve();
  await Promise.all([scheduler.runNow(), scheduler.runNow()]);
  await scheduler.stop();
  assert.deepEqual(events, ['start', 'end', 'start', 'end']);
});
