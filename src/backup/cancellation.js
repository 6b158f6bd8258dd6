import {CodedError} from '../domain/CodedError';

// React Native's AbortSignal has no throwIfAborted.
export const throwIfCanceled = signal => {
  if (signal.aborted) {
    throw new CodedError('CANCELED', 'signal was aborted');
  }
};

/** Calls `listener` after `delayMs`, or when `signal` aborts. Returns a function that cancels both. */
export const watchDeadline = ({clock, signal, delayMs}, listener) => {
  const cancelTimer = clock.setTimer(listener, delayMs);
  signal.addEventListener('abort', listener);
  return () => {
    cancelTimer();
    signal.removeEventListener('abort', listener);
  };
};

/** Resolves after `delayMs`. Rejects with CANCELED as soon as `signal` aborts. */
export const waitForDelay = async ({clock, signal}, delayMs) => {
  throwIfCanceled(signal);
  let stopWatching;
  await new Promise(resolve => {
    stopWatching = watchDeadline({clock, signal, delayMs}, resolve);
  });
  stopWatching();
  throwIfCanceled(signal);
};
