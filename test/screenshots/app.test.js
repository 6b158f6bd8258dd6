import {connectionChanged} from '../../src/redux/connections/slice';
import {loadFailed, loadStarted} from '../../src/redux/session/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

test('loading and its failures', async () => {
  const {phoneA: phone} = await openPreview();
  await phone.dispatch(loadStarted());
  await captureScreen(phone, 'app-loading');

  await phone.dispatch(loadFailed({isNewerVersion: false}));
  await captureScreen(phone, 'app-recovery');

  await phone.dispatch(loadFailed({isNewerVersion: true}));
  await captureScreen(phone, 'app-newer-version');
});

test('a render error', async () => {
  const {phoneA: phone} = await openPreview({data: 'paired'});
  // The harness fails a test that logs an error, and this error is expected.
  await phone.getFrame().evaluate(() => void (console.error = () => {}));
  const [connectionId] = Object.keys((await phone.getState()).connections);
  await phone.dispatch(connectionChanged({connectionId, changes: {peerName: null}}));
  await phone.navigate('Person', {connectionId});
  await phone.getByText('Something went wrong').waitFor();
  await captureScreen(phone, 'app-error');

  await phone.pressButton('Try again');
  await phone.getByRole('heading', 'Timeline').waitFor();
});
