import {useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import ModalQueueProvider from '../components/ModalQueueProvider';
import {createTicker} from '../hooks/createTicker';
import {TickerContext} from '../hooks/useNow';
import {ReducedMotionContext} from '../hooks/useReducedMotion';
import {ServicesContext} from '../hooks/useServices';
import ThemeProvider from '../theme/ThemeProvider';

const AppProviders = ({app: {store, services}, children}) => {
  const ticker = useMemo(() => createTicker(services.clock), [services]);
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(
      isEnabled => isEnabled && setIsMotionReduced(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <TickerContext value={ticker}>
          <ReducedMotionContext value={isMotionReduced}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <ModalQueueProvider>{children}</ModalQueueProvider>
              </ThemeProvider>
            </SafeAreaProvider>
          </ReducedMotionContext>
        </TickerContext>
      </ServicesContext>
    </Provider>
  );
};

export default AppProviders;
