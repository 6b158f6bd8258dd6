import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createServices} from './src/native/createServices';
import {startApp} from './src/startApp';

// The system also loads this file without mounting a screen: for the Android foreground service,
// for notification events and for Bluetooth state restoration on iOS.
const app = startApp(createServices());

const Root = () => <App app={app} />;

AppRegistry.registerComponent(appName, () => Root);
