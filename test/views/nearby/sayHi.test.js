import {screen} from '@testing-library/react-native';

import {MessageKind} from '../../../src/bluetooth/frames';
import {MINUTE_MS, SECOND_MS} from '../../../src/domain/time';
import {settingsChanged} from '../../../src/redux/settings/slice';
import {createMessagingApp} from '../../nearby/createMessagingApp';
import {advanceTime, applyChange, press, renderApp} from '../renderApp';

const renderNearbyPerson = async () => {
  const context = await createMessagingApp();
  const {app, connectionId} = context;
  app.sightPeer(connectionId);
  await renderApp(app, {name: 'Person', params: {connectionId}});
  return context;
};

const acknowledgeMessages = app =>
  jest.spyOn(app.services.detector, 'sendMessage').mockResolvedValue(true);

const getSayHiButton = () => screen.getByRole('button', {name: 'Say hi'});

test('is enabled only while the person is nearby', async () => {
  const {app} = await renderNearbyPerson();
  expect(getSayHiButton()).toBeEnabled();

  await advanceTime(app, 3 * MINUTE_MS);

  expect(getSayHiButton()).toBeDisabled();
  expect(screen.getByText('You can say hi when Maya is nearby')).toBeVisible();
});

test('lists a sent greeting and shows the wait', async () => {
  const {app} = await renderNearbyPerson();
  acknowledgeMessages(app);

  await press('Say hi');
  await advanceTime(app, MINUTE_MS);

  expect(screen.getByText('You said hi')).toBeVisible();
  expect(screen.getByText('You can say hi again in 4:00')).toBeVisible();
  expect(getSayHiButton()).toBeDisabled();
});

test('is enabled again in the second in which the wait ends', async () => {
  const {app, connectionId} = await renderNearbyPerson();
  acknowledgeMessages(app);
  await advanceTime(app, 7 * SECOND_MS);
  await press('Say hi');
  await advanceTime(app, 5 * MINUTE_MS - SECOND_MS);
  await applyChange(app, () => app.sightPeer(connectionId));
  expect(getSayHiButton()).toBeDisabled();

  await advanceTime(app, SECOND_MS);

  expect(getSayHiButton()).toBeEnabled();
});

test('says "Not nearby anymore" when the greeting is not delivered', async () => {
  const {app} = await renderNearbyPerson();

  await press('Say hi');
  await advanceTime(app, MINUTE_MS);

  expect(screen.getByText('Not nearby anymore')).toBeVisible();
  expect(getSayHiButton()).toBeEnabled();
});

test('shows a received greeting, which can be answered', async () => {
  const {app, receiveMessage} = await renderNearbyPerson();
  acknowledgeMessages(app);
  await applyChange(app, () => receiveMessage(MessageKind.HI));
  expect(screen.getByText('Maya says hi')).toBeVisible();

  await press('Say hi back');

  expect(screen.queryByText('Maya says hi')).toBeNull();
  expect(screen.getByText('You said hi to Maya')).toBeVisible();
});

test('shows no greeting or Find prompt while the app is locked', async () => {
  const {app, receiveMessage} = await createMessagingApp();
  app.fakes.authenticator.authenticate = async () => false;
  app.dispatch(settingsChanged({appLockEnabled: true}));
  await app.launchApp();
  await renderApp(app);

  await applyChange(app, () => {
    receiveMessage(MessageKind.HI);
    receiveMessage(MessageKind.FIND_REQUEST, 120);
  });

  expect(screen.queryByText(/Maya/)).toBeNull();
});
