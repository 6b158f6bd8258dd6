import {SECOND_MS} from './time';

export const CLOSENESS_LEVELS = ['far', 'near', 'veryNear'];

const READING_COUNT = 5;
const SIGNAL_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_NEAR_RSSI = -60;
const MIN_NEAR_RSSI = -80;

const getMedian = values => {
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
};

const hasTimedOut = (timeMs, nowMs) => Math.abs(nowMs - timeMs) >= SIGNAL_TIMEOUT_MS;

/** `signal` is `{readings, measuredAt}` or null. Readings from before a signal loss are dropped. */
export const addReading = (signal, rssi, nowMs) => {
  const readings = signal && !hasTimedOut(signal.measuredAt, nowMs) ? signal.readings : [];
  return {readings: [...readings, rssi].slice(-READING_COUNT), measuredAt: nowMs};
};

/** Returns one of CLOSENESS_LEVELS, 'lost', or 'searching' before the first reading is overdue. */
export const getCloseness = (signal, startedAt, nowMs) => {
  if (hasTimedOut(signal?.measuredAt ?? startedAt, nowMs)) {
    return 'lost';
  }
  if (!signal) {
    return 'searching';
  }
  const rssi = getMedian(signal.readings);
  if (rssi > MAX_NEAR_RSSI) {
    return 'veryNear';
  }
  return rssi >= MIN_NEAR_RSSI ? 'near' : 'far';
};
