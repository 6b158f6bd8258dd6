import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsOnboarded} from '../../redux/profile/selectors';
import {pendingRouteOpened} from '../../redux/session/slice';
import {useIsLocked} from '../hooks/useIsLocked';
import {openTab, TAB_ICONS} from './tabs';

/** Opens the route that a notification tap requested, once the app can show it. */
export const usePendingRoute = (navigationRef, isNavigationReady) => {
  const dispatch = useDispatch();
  const route = useSelector(state => state.session.pendingRoute);
  const isOnboarded = useSelector(selectIsOnboarded);
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!route || !isNavigationReady || isLocked) {
      return;
    }
    if (isOnboarded && route.name in TAB_ICONS) {
      openTab(navigationRef, route.name, route.params);
    } else if (isOnboarded) {
      navigationRef.navigate(route.name, route.params);
    }
    dispatch(pendingRouteOpened());
  }, [route, isNavigationReady, isOnboarded, isLocked, navigationRef, dispatch]);
};
