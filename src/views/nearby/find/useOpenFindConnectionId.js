import {useNavigation} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';

/** For overlays outside the navigator: the connection whose Find screen is on top, or null. */
export const useOpenFindConnectionId = () => {
  const rootNavigation = useNavigation();
  const subscribe = useCallback(
    listener => rootNavigation.addListener('state', listener),
    [rootNavigation],
  );

  return useSyncExternalStore(subscribe, () => {
    const route = rootNavigation.getCurrentRoute();
    return route?.name === 'Find' ? route.params.connectionId : null;
  });
};
