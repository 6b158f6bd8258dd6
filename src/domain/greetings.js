import {getRemainingWaitMs} from './rateLimit';
import {MINUTE_MS} from './time';

export const GREETING_INTERVAL_MS = 5 * MINUTE_MS;

export const MAX_GREETINGS_PER_DIRECTION = 5;

const isSameStream = (greeting, {connectionId, direction}) =>
  greeting.connectionId === connectionId && greeting.direction === direction;

/** The limit is per direction, so that received greetings never evict the last sent one. */
export const appendGreeting = (greetings, greeting) => {
  const evicted = greetings
    .filter(other => isSameStream(other, greeting))
    .slice(0, 1 - MAX_GREETINGS_PER_DIRECTION);
  return [...greetings.filter(other => !evicted.includes(other)), greeting];
};

/** Returns the time until the next greeting in `stream`, `{connectionId, direction}`, is allowed. */
export const getGreetingWaitMs = (greetings, stream, nowMs) =>
  getRemainingWaitMs(
    greetings.findLast(greeting => isSameStream(greeting, stream))?.at ?? null,
    GREETING_INTERVAL_MS,
    nowMs,
  );
