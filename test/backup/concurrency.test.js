import {mapInTimeSlices, runConcurrently} from '../../src/backup/concurrency';

test('runConcurrently starts no task after a rejection, and waits for the running ones', async () => {
  const events = [];
  const run = runConcurrently(['failing', 'slow', 'unstarted'], 2, async name => {
    if (name === 'failing') {
      throw new Error('Task failed');
    }
    await new Promise(setImmediate);
    events.push(name);
  });

  await expect(run).rejects.toThrow('Task failed');
  expect(events).toEqual(['slow']);
});

test('mapInTimeSlices yields to a timer after each 30 ms of work', async () => {
  const events = [];
  let nowMs = 0;
  const setTimer = callback => {
    events.push('timer');
    const handle = setImmediate(callback);
    return () => clearImmediate(handle);
  };
  const context = {clock: {now: () => nowMs, setTimer}, signal: new AbortController().signal};

  const results = await mapInTimeSlices(context, [1, 2, 3], number => {
    nowMs += 20;
    events.push(number);
    return number * 2;
  });

  expect(results).toEqual([2, 4, 6]);
  expect(events).toEqual([1, 2, 'timer', 3]);
});
