import {MessageKind} from '../../src/bluetooth/frames';
import {MINUTE_MS} from '../../src/domain/time';
import {unlockApp} from '../../src/redux/lock/thunks';
import {settingsChanged} from '../../src/redux/settings/slice';
import {createMessagingApp} from './createMessagingApp';

const createLockedAppWithRequest = async () => {
  const context = await createMessagingApp();
  const {app, receiveMessage, listNotifications} = context;
  app.dispatch(settingsChanged({appLockEnabled: true}));
  await app.launchApp();
  receiveMessage(MessageKind.FIND_REQUEST, 120);

  const pressAction = actionId => {
    app.fakes.notifier.fireAction(listNotifications('findRequest')[0], actionId);
    return app.advanceTime(0);
  };
  const unlock = async () => {
    await app.dispatch(unlockApp());
    await app.advanceTime(0);
  };
  return {...context, pressAction, unlock};
};

test('notifications name nobody', async () => {
  const {app, receiveMessage} = await createLockedAppWithRequest();

  receiveMessage(MessageKind.HI);

  const notifications = app.fakes.notifier.listNotifications();
  expect(notifications.map(({kind}) => kind)).toEqual(['findRequest', 'hi']);
  expect(JSON.stringify(notifications)).not.toContain('Maya');
});

test('Allow takes effect only after the unlock', async () => {
  const {getFind, pressAction, unlock} = await createLockedAppWithRequest();

  await pressAction('allow');
  expect(getFind().state).toBe('requested');

  await unlock();
  expect(getFind().state).toBe('active');
});

test('Allow has no effect if the unlock comes after the request timed out', async () => {
  const {app, getFind, pressAction, unlock} = await createLockedAppWithRequest();

  await pressAction('allow');
  await app.advanceTime(3 * MINUTE_MS);
  await unlock();

  expect(getFind().state).toBe('declined');
});

test('Decline needs no unlock', async () => {
  const {getFind, pressAction} = await createLockedAppWithRequest();

  await pressAction('decline');

  expect(getFind().state).toBe('declined');
});
