const flushWithImmediate = () => new Promise(resolve => setImmediate(resolve));

/**
 * The simulated time that all phones share. `flushMicrotasks` resolves after pending promise
 * callbacks have run; a browser passes its own, because it has no setImmediate.
 */
export const createScheduler = ({startTimeMs, flushMicrotasks = flushWithImmediate}) => {
  // Sorted by descending timeMs, so that the next event is the last element.
  const events = [];
  let nowMs = startTimeMs;
  let lastAdvance = Promise.resolve();

  const findInsertionIndex = timeMs => {
    let lowIndex = 0;
    let highIndex = events.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if (events[middleIndex].timeMs > timeMs) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  };

  const schedule = (callback, delayMs) => {
    const event = {timeMs: nowMs + Math.max(0, Math.ceil(delayMs)), callback};
    events.splice(findInsertionIndex(event.timeMs), 0, event);
    return () => {
      const index = events.indexOf(event, findInsertionIndex(event.timeMs));
      if (index !== -1) {
        events.splice(index, 1);
      }
    };
  };

  const runEvents = async durationMs => {
    const endMs = nowMs + durationMs;
    await flushMicrotasks();
    while (events.length > 0 && events.at(-1).timeMs <= endMs) {
      const event = events.pop();
      nowMs = event.timeMs;
      event.callback();
      await flushMicrotasks();
    }
    nowMs = endMs;
  };

  return {
    now: () => nowMs,
    schedule,
    /** Overlapping calls run one after another. */
    advanceTime: durationMs => {
      const runAdvance = () => runEvents(durationMs);
      lastAdvance = lastAdvance.then(runAdvance, runAdvance);
      return lastAdvance;
    },
  };
};
