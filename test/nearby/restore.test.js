import {MessageKind} from '../../src/bluetooth/frames';
import {messageReceived} from '../../src/redux/detection/slice';
import {requestFind} from '../../src/redux/finds/thunks';
import {backUp, createAppWithHistory, restore} from '../backup/backupApp';

test('a restore brings back greetings, and ends an active Find', async () => {
  const {app, connectionId} = await createAppWithHistory();
  app.dispatch(requestFind(connectionId));
  for (const kind of [MessageKind.HI, MessageKind.FIND_ALLOW]) {
    app.dispatch(messageReceived({connectionId, kind, remainingSeconds: 900}));
  }
  await backUp(app);
  const setFindConnectionIds = jest.spyOn(app.services.detector, 'setFindConnectionIds');

  await restore(app);

  expect(app.getState().greetings).toMatchObject([{connectionId, direction: 'received'}]);
  expect(app.getState().finds).toEqual({});
  expect(setFindConnectionIds).toHaveBeenLastCalledWith([]);
});
