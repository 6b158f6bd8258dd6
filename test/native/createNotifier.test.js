import nodeCrypto from 'node:crypto';
import {createCrypto} from '../../src/native/createCrypto';
import {createNotificationEvents} from '../../src/native/createNotificationEvents';
import {createNotifier} from '../../src/native/createNotifier';
import {AndroidGroupAlertBehavior, EventType, resetSystem, system} from './doubles/notifee';
import {ANDROID, IOS, flushPromises} from './doubles/platforms';

jest.mock('@notifee/react-native', () => require('./doubles/notifee'));

const reportError = jest.fn();

const launchNotifier = (platform = ANDROID) =>
  createNotifier({
    platform,
    crypto: createCrypto(nodeCrypto),
    notificationEvents: createNotificationEvents({platform, reportError}),
  });

const MOMENT = {
  id: 'n1',
  kind: 'moment',
  title: 'With Maya',
  body: 'Saved',
  data: {momentId: 'm1'},
};
const OPEN_ACTION = {actionId: 'open', kind: 'moment', data: {momentId: 'm1'}};

const showNotification = async (notifier, overrides) => {
  await notifier.show({...MOMENT, ...overrides});
  return system.displayed.get(MOMENT.id);
};

const createPressEvent = (notification, id = 'default') => ({
  type: id === 'default' ? EventType.PRESS : EventType.ACTION_PRESS,
  detail: {notification, pressAction: {id}},
});

const subscribeToActions = notifier => {
  const listener = jest.fn();
  notifier.onAction(listener);
  return listener;
};

beforeEach(() => resetSystem());

describe('show', () => {
  const TEXT = {title: '<b>A&B</b>', body: 'I <3 you'};

  test('escapes the title and body on Android', async () => {
    expect(await showNotification(launchNotifier(), TEXT)).toMatchObject({
      title: '&#60;b&#62;A&#38;B&#60;/b&#62;',
      body: 'I &#60;3 you',
    });
  });

  test('leaves text unescaped on iOS', async () => {
    expect(await showNotification(launchNotifier(IOS), TEXT)).toMatchObject(TEXT);
  });

  test('only Allow opens the app on Android', async () => {
    const {android} = await showNotification(launchNotifier(), {kind: 'findRequest'});
    expect(android.actions).toEqual([
      {title: 'Allow 15 min', pressAction: {id: 'allow', launchActivity: 'default'}},
      {title: 'Decline', pressAction: {id: 'decline'}},
    ]);
  });

  test('only Allow opens the app on iOS', async () => {
    const {ios} = await showNotification(launchNotifier(IOS), {kind: 'findRequest'});
    expect(system.categories.find(({id}) => id === ios.categoryId).actions).toEqual([
      {id: 'allow', title: 'Allow 15 min', foreground: true, authenticationRequired: true},
      {id: 'decline', title: 'Decline'},
    ]);
  });

  test("a silent Android notification stays in its kind's channel", async () => {
    const {android} = await showNotification(launchNotifier(), {isSilent: true});
    expect(android).toMatchObject({
      channelId: 'moment',
      groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    });
  });

  test('a silent iOS notification is passive and has no sound', async () => {
    const {ios} = await showNotification(launchNotifier(IOS), {isSilent: true});
    expect([ios.interruptionLevel, ios.sound]).toEqual(['passive', undefined]);
  });
});

describe('cancel', () => {
  test('withdraws a notification that is still being displayed', async () => {
    const notifier = launchNotifier();
    await Promise.all([notifier.show(MOMENT), notifier.cancel(MOMENT.id)]);
    expect(system.displayed.size).toBe(0);
  });

  test('cancelAll keeps the scheduled watchdog', async () => {
    const notifier = launchNotifier();
    system.triggers.set('watchdog', {});
    await notifier.show(MOMENT);
    await notifier.cancelAll();
    expect([system.displayed.size, system.triggers.size]).toEqual([0, 1]);
  });
});

describe('onAction', () => {
  test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
    'receives a press by %s',
    async emit => {
      const notifier = launchNotifier();
      const listener = subscribeToActions(notifier);
      await system[emit](createPressEvent(await showNotification(notifier)));
      expect(listener.mock.calls).toEqual([[OPEN_ACTION]]);
    },
  );

  test('receives a press on each notification that reuses an id', async () => {
    const notifier = launchNotifier();
    const listener = subscribeToActions(notifier);
    await system.emitBackgroundEvent(createPressEvent(await showNotification(notifier), 'decline'));
    await system.emitBackgroundEvent(createPressEvent(await showNotification(notifier), 'decline'));
    expect(listener.mock.calls.map(([action]) => action.actionId)).toEqual(['decline', 'decline']);
  });

  test('keeps a background task running until a late listener has settled', async () => {
    const notifier = launchNotifier();
    const steps = [];
    const event = createPressEvent(await showNotification(notifier));
    const task = system.emitBackgroundEvent(event).then(() => steps.push('task'));
    await flushPromises();
    notifier.onAction(() => flushPromises().then(() => steps.push('listener')));
    await task;
    expect(steps).toEqual(['listener', 'task']);
  });

  test.each([
    ['only as the initial notification', false],
    ['also as an event', true],
  ])('delivers the launching press once if it arrives %s', async (_, isEventEmitted) => {
    const event = createPressEvent(await showNotification(launchNotifier()));
    system.initialNotification = event.detail;
    const listener = subscribeToActions(launchNotifier());
    if (isEventEmitted) {
      await system.emitBackgroundEvent(event);
    }
    await flushPromises();
    expect(listener.mock.calls).toEqual([[OPEN_ACTION]]);
  });

  test('ignores the intent of a restored activity', async () => {
    system.initialNotification = {notification: await showNotification(launchNotifier())};
    const listener = subscribeToActions(launchNotifier());
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a press on the watchdog notification', async () => {
    const listener = subscribeToActions(launchNotifier());
    await system.emitForegroundEvent(createPressEvent({id: 'watchdog', data: {}}));
    expect(listener).not.toHaveBeenCalled();
  });

  test("reports a listener's failure", async () => {
    const notifier = launchNotifier();
    const error = new Error('Listener failed');
    subscribeToActions(notifier).mockRejectedValue(error);
    await system.emitBackgroundEvent(createPressEvent(await showNotification(notifier)));
    expect(reportError.mock.calls).toEqual([[error]]);
  });
});
