import {useRef, useState} from 'react';

import {useServices} from './useServices';
import {useToast} from './useToast';

/**
 * Returns `[runAction, isBusy]`. Calls are ignored while the promise from `action` is pending.
 * A rejection is treated as unexpected: it is reported, and the user sees a general message.
 */
export const useAsyncAction = action => {
  const {reportError} = useServices();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that applies isBusy.
  const isPendingRef = useRef(false);

  const runAction = async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    try {
      const result = action(...args);
      if (result?.then) {
        isPendingRef.current = true;
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      reportError(error);
      showToast('That didn’t work. Please try again.');
    } finally {
      isPendingRef.current = false;
      setIsBusy(false);
    }
  };

  return [runAction, isBusy];
};
