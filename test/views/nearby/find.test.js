import {screen} from '@testing-library/react-native';

import {MessageKind} from '../../../src/bluetooth/frames';
import {MINUTE_MS, SECOND_MS} from '../../../src/domain/time';
import {setNotificationsEnabled} from '../../../src/redux/profile/thunks';
import {createMessagingApp} from '../../nearby/createMessagingApp';
import {advanceTime, applyChange, press, renderApp} from '../renderApp';

const getHeading = name => screen.getByRole('heading', {name});

const queryMeter = () => screen.queryByRole('progressbar', {name: 'Closeness'});

const renderPerson = async () => {
  const context = await createMessagingApp();
  const {app, connectionId} = context;
  jest.spyOn(app.services.detector, 'sendMessage').mockResolvedValue(true);
  await renderApp(app, {name: 'Person', params: {connectionId}});
  return context;
};

const renderRequest = async () => {
  const context = await renderPerson();
  await press('Request Find');
  return context;
};

const renderSession = async () => {
  const context = await renderRequest();
  await applyChange(context.app, () => {
    context.receiveMessage(MessageKind.FIND_ALLOW, 900);
    context.measureRssi(-70);
  });
  return context;
};

test('the requester waits without a meter', async () => {
  await renderRequest();

  expect(getHeading('Waiting')).toBeVisible();
  expect(screen.getByText('2:00 left to answer')).toBeVisible();
  expect(queryMeter()).toBeNull();
});

test('acceptance 8: the screen shows the meter and countdown, then "Expired"', async () => {
  const {app} = await renderSession();
  expect(queryMeter()).toHaveAccessibilityValue({text: 'Near'});
  expect(screen.getByText('Ends in 15:00')).toBeVisible();

  await advanceTime(app, 15 * MINUTE_MS);

  expect(getHeading('Expired')).toBeVisible();
  expect(queryMeter()).toBeNull();
});

test('acceptance 9: the screen shows "Declined" and no meter', async () => {
  const {app, receiveMessage} = await renderRequest();

  await applyChange(app, () => receiveMessage(MessageKind.FIND_DECLINE));

  expect(getHeading('Declined')).toBeVisible();
  expect(queryMeter()).toBeNull();
});

test('a new request is possible 2 minutes after the last was delivered', async () => {
  const {app, receiveMessage} = await renderRequest();
  await applyChange(app, () => receiveMessage(MessageKind.FIND_DECLINE));
  expect(screen.getByText('You can ask again in 2:00')).toBeVisible();

  await advanceTime(app, 2 * MINUTE_MS);
  await press('Ask again');

  expect(getHeading('Waiting')).toBeVisible();
});

test('says that the signal is lost after 10 s without a reading', async () => {
  const {app} = await renderSession();

  await advanceTime(app, 10 * SECOND_MS);

  expect(getHeading('Signal lost')).toBeVisible();
});

test('names who stopped the session', async () => {
  const {app, receiveMessage} = await renderSession();

  await applyChange(app, () => receiveMessage(MessageKind.FIND_STOP));

  expect(screen.getByText('Maya stopped Find.')).toBeVisible();
});

test('returns to a running session from Person detail', async () => {
  const {getFind} = await renderSession();

  await press('Back');
  await press('Open Find');
  await press('Stop');

  expect(getFind().state).toBe('stopped');
});

test('returns to a running session from the Timeline', async () => {
  await renderSession();

  await press('Back');
  await press('Back');
  await press(/Finding Maya/);

  expect(getHeading('Near')).toBeVisible();
});

test('reports the answer in a toast on another screen', async () => {
  const {app, receiveMessage} = await renderRequest();
  await press('Back');

  await applyChange(app, () => receiveMessage(MessageKind.FIND_ALLOW, 900));

  expect(screen.getByText('Maya allowed Find')).toBeVisible();
});

test.each([
  ['Allow 15 min', 'active'],
  ['Decline', 'declined'],
])('with notifications off, the prompt’s "%s" makes the request %s', async (name, state) => {
  const {app, getFind, receiveMessage, listNotifications} = await renderPerson();
  await applyChange(app, () => {
    app.dispatch(setNotificationsEnabled(false));
    receiveMessage(MessageKind.FIND_REQUEST, 120);
  });

  await press(name);

  expect(getFind().state).toBe(state);
  expect(screen.queryByText('Maya wants to find you')).toBeNull();
  expect(listNotifications('findRequest')).toEqual([]);
});

test('a crossing request is answered on the Find screen', async () => {
  const {app, receiveMessage} = await renderRequest();
  await applyChange(app, () => receiveMessage(MessageKind.FIND_REQUEST, 120));
  expect(getHeading('Maya wants to find you')).toBeVisible();

  await press('Allow 15 min');

  expect(getHeading('Waiting')).toBeVisible();
});

test('the prompt waits for an open share sheet to close', async () => {
  const {app, receiveMessage} = await renderPerson();
  let closeShareSheet;
  app.fakes.sharing.shareText = () => new Promise(resolve => (closeShareSheet = resolve));
  await applyChange(app, () => {
    app.services.sharing.shareText('Invite');
    receiveMessage(MessageKind.FIND_REQUEST, 120);
  });
  expect(screen.queryByText('Maya wants to find you')).toBeNull();

  await applyChange(app, () => closeShareSheet(true));

  expect(getHeading('Maya wants to find you')).toBeVisible();
});

test('shows no prompt after the switch is turned off', async () => {
  const {app, receiveMessage} = await renderPerson();

  await press(/Allow Find requests/, 'switch');
  await applyChange(app, () => receiveMessage(MessageKind.FIND_REQUEST, 120));

  expect(screen.queryByText('Maya wants to find you')).toBeNull();
});
