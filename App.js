import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import AppContent from './src/views/app/AppContent';
import AppProviders from './src/views/app/AppProviders';
import ErrorBoundary from './src/views/app/ErrorBoundary';

/** `app` is the result of startApp. */
const App = ({app}) => (
  <GestureHandlerRootView style={styles.root}>
    <StatusBar barStyle="light-content" />
    <AppProviders app={app}>
      <ErrorBoundary onError={app.services.reportError}>
        <AppContent />
      </ErrorBoundary>
    </AppProviders>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: {flex: 1},
});

export default App;
