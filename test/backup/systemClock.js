/** The clock service in real time and UTC, for work with real servers. */
export const SYSTEM_CLOCK = {
  now: Date.now,
  getUtcOffsetMinutes: () => 0,
  uses24HourFormat: () => true,
  setTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
