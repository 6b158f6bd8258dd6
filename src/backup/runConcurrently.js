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
