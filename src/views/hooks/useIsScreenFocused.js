import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

/** useIsFocused for a shared component. Outside the navigator, where that throws, it is true. */
export const useIsScreenFocused = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const unsubscribers = ['focus', 'blur'].map(type => navigation?.addListener(type, listener));
      return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};
