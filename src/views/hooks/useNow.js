import {createContext, useCallback, useContext, useSyncExternalStore} from 'react';

import {SECOND_MS} from '../../domain/time';
import {useServices} from './useServices';

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

export const TickerContext = createContext(null);

/** Returns the current time and renders again every `intervalMs`. Countdowns pass SECOND_MS. */
export const useNow = (intervalMs = DEFAULT_INTERVAL_MS) => {
  const {clock} = useServices();
  const ticker = useContext(TickerContext);
  const subscribe = useCallback(
    listener => ticker.subscribe(listener, intervalMs),
    [ticker, intervalMs],
  );
  useSyncExternalStore(subscribe, () => Math.floor(clock.now() / intervalMs));
  return clock.now();
};
