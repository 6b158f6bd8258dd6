import {SECOND_MS} from '../../domain/time';
import {useNow} from './useNow';
import {useServices} from './useServices';

/** Returns `getWaitMs(nowMs)`, and renders again every second only while that is positive. */
export const useWaitMs = getWaitMs => {
  const waitMs = getWaitMs(useServices().clock.now());
  useNow(waitMs > 0 ? SECOND_MS : undefined);
  return waitMs;
};
