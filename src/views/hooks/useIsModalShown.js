import {useId, useLayoutEffect} from 'react';

import {useIsLocked} from './useIsLocked';
import {useIsScreenFocused} from './useIsScreenFocused';
import {useModalQueue} from './useModalQueue';

/**
 * Whether a dialog or sheet may render. A Modal covers the lock screen and any screen that a
 * notification opens, so it hides for both. It also waits for an earlier Modal to close, because
 * iOS does not present a second one.
 */
export const useIsModalShown = isVisible => {
  const id = useId();
  const [modalIds, setModalIds] = useModalQueue();
  const isLocked = useIsLocked();
  const isScreenFocused = useIsScreenFocused();
  const isQueued = isVisible && isScreenFocused && !isLocked;

  useLayoutEffect(() => {
    if (isQueued) {
      setModalIds(ids => [...ids, id]);
      return () => setModalIds(ids => ids.filter(otherId => otherId !== id));
    }
  }, [isQueued, id, setModalIds]);

  return isQueued && modalIds[0] === id;
};
