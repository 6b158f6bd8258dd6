import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectIsOnboarded} from '../../redux/profile/selectors';
import Toast from '../components/Toast';
import {useIsLocked} from '../hooks/useIsLocked';
import {useReducedMotion} from '../hooks/useReducedMotion';
import AppOverlays from './AppOverlays';
import {ROUTES_AFTER_ONBOARDING, ROUTES_BEFORE_ONBOARDING} from './routes';
import {useNavigationTheme} from './useNavigationTheme';
import {usePendingRoute} from './usePendingRoute';

const Stack = createStackNavigator();

// A screen is never reused for other ids, so its local state cannot reach another record.
const getRouteId = ({params}) => JSON.stringify(params);

const RootNavigator = () => {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const isLocked = useIsLocked();
  const isMotionReduced = useReducedMotion();
  const routes = useSelector(selectIsOnboarded)
    ? ROUTES_AFTER_ONBOARDING
    : ROUTES_BEFORE_ONBOARDING;
  const [isReady, setIsReady] = useState(false);
  usePendingRoute(navigationRef, isReady);

  // A change of route map removes the bottom screen from under a shared one, leaving no way back.
  const ensureBottomRoute = state => {
    const [name] = state.routeNames;
    if (state.routes[0].name !== name) {
      navigationRef.reset({index: state.routes.length, routes: [{name}, ...state.routes]});
    }
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
      onStateChange={ensureBottomRoute}
    >
      <View aria-hidden={isLocked} style={isLocked ? styles.hidden : styles.fill}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: styles.fill,
            ...(isMotionReduced && {animation: 'none'}),
          }}
        >
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={name === 'Tabs' ? undefined : getRouteId}
            />
          ))}
        </Stack.Navigator>
        <Toast />
      </View>
      <AppOverlays />
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
});

export default RootNavigator;
