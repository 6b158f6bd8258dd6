// The app's process on one phone. The first import must precede react-native-web.
import './overrideColorScheme';
import {useSyncExternalStore} from 'react';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import App from '../../App';
import {replaceAllData} from '../../src/redux/session/thunks';
import {startApp} from '../../src/startApp';
import {createServices} from './createServices';
import {phone} from './phone';
import './phone.css';

// The default on a phone, where inactive tabs and covered screens are detached.
enableScreens();

// Closing the app unmounts its screens and leaves the process running.
const AppWindow = ({app}) => {
  const appMode = useSyncExternalStore(phone.subscribe, () => phone.getState().appMode);
  return appMode === 'closed' ? null : <App app={app} />;
};

const replaceData = async ({store, services}, {state, secrets, files}) => {
  const generation = await services.storage.createGeneration();
  await Promise.all([
    ...Object.entries(secrets).map(([name, value]) => generation.addSecret(name, value)),
    ...Object.entries(files).map(([fileName, blob]) =>
      services.fileStore.writeBlob(generation.getMediaPath(fileName), blob),
    ),
  ]);
  await store.dispatch(replaceAllData(generation, structuredClone(state)));
};

const launchApp = async () => {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const app = startApp(await createServices(phone));
  createRoot(document.getElementById('root')).render(<AppWindow app={app} />);
  window.addEventListener('pagehide', () => app.services.storage.flush());
  await app.ready;
  phone.reportLaunch({...app, replaceData: data => replaceData(app, data)});
};

launchApp();
