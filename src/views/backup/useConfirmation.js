import {useEffect, useRef, useState} from 'react';

/**
 * Lets a running thunk wait for a dialog. `requestConfirmation(subject)` resolves to the argument
 * of `request.answer`, or to false once the screen has unmounted. `request` is null if none waits.
 */
export const useConfirmation = () => {
  const [request, setRequest] = useState(null);
  const pendingRef = useRef({isMounted: true, resolve: null});

  useEffect(() => {
    const pending = pendingRef.current;
    pending.isMounted = true;
    return () => {
      pending.isMounted = false;
      pending.resolve?.(false);
    };
  }, []);

  const requestConfirmation = subject =>
    pendingRef.current.isMounted &&
    new Promise(resolve => {
      const answer = isConfirmed => {
        setRequest(null);
        resolve(isConfirmed);
      };
      pendingRef.current.resolve = resolve;
      setRequest({subject, answer});
    });

  return [request, requestConfirmation];
};
