import {MessageKind} from '../../src/bluetooth/frames';
import {MINUTE_MS} from '../../src/domain/time';
import {pauseConnection, removeConnection} from '../../src/redux/connections/thunks';
import {answerFind, requestFind} from '../../src/redux/finds/thunks';
import {createMessagingApp} from './createMessagingApp';

const MAX_REMAINING_SECONDS = 65535;

test('ignores a second greeting within 5 minutes, also after a restart', async () => {
  const {app, receiveMessage, listNotifications} = await createMessagingApp();
  receiveMessage(MessageKind.HI);
  await app.advanceTime(5 * MINUTE_MS - 1);
  await app.launchApp();
  const [notification] = listNotifications('hi');

  receiveMessage(MessageKind.HI);

  expect(app.getState().greetings).toHaveLength(1);
  expect(listNotifications('hi')[0]).toBe(notification);
});

test('opens the person from a greeting’s notification', async () => {
  const {app, connectionId, receiveMessage, listNotifications} = await createMessagingApp();
  receiveMessage(MessageKind.HI);

  app.fakes.notifier.fireAction(listNotifications('hi')[0]);
  await app.advanceTime(0);

  expect(app.getState().session.pendingRoute).toEqual({name: 'Person', params: {connectionId}});
});

test('deletes greetings, the session and their notifications with the connection', async () => {
  const {app, connectionId, receiveMessage} = await createMessagingApp();
  receiveMessage(MessageKind.HI);
  receiveMessage(MessageKind.FIND_REQUEST, 120);

  await app.dispatch(removeConnection(connectionId, {keepMoments: false}));

  const {greetings, finds} = app.getState();
  expect({greetings, finds}).toEqual({greetings: [], finds: {}});
  expect(app.fakes.notifier.listNotifications()).toMatchObject([
    {isWithdrawn: true},
    {isWithdrawn: true},
  ]);
});

test('ignores messages from a paused connection', async () => {
  const {app, connectionId, receiveMessage, getFind} = await createMessagingApp();
  app.dispatch(pauseConnection(connectionId));

  receiveMessage(MessageKind.HI);
  receiveMessage(MessageKind.FIND_REQUEST, 120);

  expect(app.getState().greetings).toEqual([]);
  expect(getFind()).toBeNull();
});

test('prompts once in 2 minutes, however often the peer asks and cancels', async () => {
  const {app, receiveMessage, listNotifications} = await createMessagingApp();

  for (let index = 0; index < 4; index += 1) {
    receiveMessage(MessageKind.FIND_REQUEST, 120);
    receiveMessage(MessageKind.FIND_STOP);
    await app.advanceTime(MINUTE_MS / 2 - 1);
    await app.launchApp();
  }

  expect(listNotifications('findRequest')).toMatchObject([{alertCount: 1}]);
});

test('keeps the prompt when the request is repeated', async () => {
  const {receiveMessage, getFind} = await createMessagingApp();
  receiveMessage(MessageKind.FIND_REQUEST, 120);
  const find = getFind();

  receiveMessage(MessageKind.FIND_REQUEST, 110);

  expect(getFind()).toBe(find);
});

test('does not let the peer allow its own request', async () => {
  const {receiveMessage, getFind} = await createMessagingApp();
  receiveMessage(MessageKind.FIND_REQUEST, 120);

  receiveMessage(MessageKind.FIND_ALLOW, 900);

  expect(getFind()).toMatchObject({state: 'requested', isAwaitingUser: true});
});

test('answers an allow that nobody requested with a stop', async () => {
  const {app, receiveMessage, getFind} = await createMessagingApp();
  const sendMessage = jest.spyOn(app.services.detector, 'sendMessage');

  receiveMessage(MessageKind.FIND_ALLOW, 900);

  expect(getFind()).toBeNull();
  expect(sendMessage.mock.calls).toMatchObject([[{kind: MessageKind.FIND_STOP}]]);
});

test('limits the durations that the peer claims', async () => {
  const {app, connectionId, receiveMessage, getFind} = await createMessagingApp();
  const getRemainingMs = () => getFind().expiresAt - app.services.clock.now();

  receiveMessage(MessageKind.FIND_REQUEST, MAX_REMAINING_SECONDS);
  expect(getRemainingMs()).toBe(2 * MINUTE_MS);

  await app.advanceTime(2 * MINUTE_MS);
  app.dispatch(requestFind(connectionId));
  receiveMessage(MessageKind.FIND_ALLOW, MAX_REMAINING_SECONDS);
  expect(getRemainingMs()).toBe(15 * MINUTE_MS);
});

test('needs a new approval for a request during an active session', async () => {
  const {app, connectionId, receiveMessage, getFind} = await createMessagingApp();
  app.dispatch(requestFind(connectionId));
  receiveMessage(MessageKind.FIND_ALLOW, 900);

  receiveMessage(MessageKind.FIND_REQUEST, 120);

  expect(getFind()).toMatchObject({state: 'requested', isAwaitingUser: true});
});

test('does not apply the answer to an old request to a new one', async () => {
  const {app, connectionId, receiveMessage, getFind} = await createMessagingApp();
  receiveMessage(MessageKind.FIND_REQUEST, 120);
  const findId = getFind().id;
  await app.advanceTime(3 * MINUTE_MS);
  receiveMessage(MessageKind.FIND_REQUEST, 120);

  app.dispatch(answerFind({connectionId, findId, isAllowed: true}));

  expect(getFind().state).toBe('requested');
});
