import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectIsLocked} from '../../redux/lock/selectors';
import Toast from '../components/Toast';
import {ConcealedContext} from '../hooks/useIsConcealed';
import {useReducedMotion} from '../hooks/useReducedMotion';
import AppOverlays from './AppOverlays';
import {selectRoutes} from './routes';
import {useNavigationTheme} from './useNavigationTheme';
import {usePendingRoute} from './usePendingRoute';

const Stack = createStackNavigator();

// With `animation: 'none'` the stack removes a covered screen's layout, and a list on it then
// measures every row as empty, mounts them all and loses its scroll position.
const INSTANT_SPEC = {animation: 'timing', config: {duration: 0}};
const INSTANT_TRANSITION = {
  animation: 'fade',
  transitionSpec: {open: INSTANT_SPEC, close: INSTANT_SPEC},
};

// A screen is never reused for other ids, so its local state cannot reach another record.
const getRouteId = ({params}) => JSON.stringify(params);

const RootNavigator = () => {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const isLocked = useSelector(selectIsLocked);
  const isMotionReduced = useReducedMotion();
  const routes = useSelector(selectRoutes);
  const [isReady, setIsReady] = useState(false);
  usePendingRoute(navigationRef, isReady);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        <ConcealedContext value={isLocked}>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              cardStyle: styles.fill,
              ...(isMotionReduced && INSTANT_TRANSITION),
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
        </ConcealedContext>
        <Toast />
      </View>
      <AppOverlays />
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  // With display: 'none', lists would measure every row as empty and lose their scroll position.
  hidden: {opacity: 0, pointerEvents: 'none'},
});

export default RootNavigator;
