import {waitForDelay} from './cancellation';

const TRANSFER_CONCURRENCY = 3;
const TIME_SLICE_MS = 30;

/**
 * Calls `task` for each of `items`, at most `concurrency` at a time. After a rejection it starts no
 * further task, and rethrows once the running tasks have settled, so that none outlives the call.
 */
export const runConcurrently = async (items, concurrency, task) => {
  const errors = [];
  let nextIndex = 0;

  const runWorker = async () => {
    while (errors.length === 0 && nextIndex < items.length) {
      try {
        await task(items[nextIndex++]);
      } catch (error) {
        errors.push(error);
      }
    }
  };

  await Promise.all(Array.from({length: concurrency}, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
};

/** Concurrent transfers share a slow link, so after a TIMEOUT the rest run once more, serially. */
export const runTransfers = async (items, transfer) => {
  const remainingItems = new Set(items);
  const transferRemainingItems = concurrency =>
    runConcurrently([...remainingItems], concurrency, async item => {
      await transfer(item);
      remainingItems.delete(item);
    });

  try {
    await transferRemainingItems(TRANSFER_CONCURRENCY);
  } catch (error) {
    if (error.code !== 'TIMEOUT') {
      throw error;
    }
    await transferRemainingItems(1);
  }
};

/** Array.map that yields the thread after each TIME_SLICE_MS, so that the screen still responds. */
export const mapInTimeSlices = async (context, items, transform) => {
  const results = [];
  let sliceStartMs = context.clock.now();
  for (const item of items) {
    results.push(transform(item));
    if (context.clock.now() - sliceStartMs >= TIME_SLICE_MS) {
      await waitForDelay(context, 0);
      sliceStartMs = context.clock.now();
    }
  }
  return results;
};
