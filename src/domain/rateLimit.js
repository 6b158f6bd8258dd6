/**
 * Returns the part of `intervalMs` that remains after the event at `lastAt`, which may be null.
 * The gap is absolute, so setting the clock back never gives a wait longer than `intervalMs`.
 */
export const getRemainingWaitMs = (lastAt, intervalMs, nowMs) =>
  lastAt === null ? 0 : Math.max(0, intervalMs - Math.abs(nowMs - lastAt));
