import {messageReceived, rssiMeasured} from '../../src/redux/detection/slice';
import {selectFind} from '../../src/redux/finds/selectors';
import {createTestApp} from '../factories/createTestApp';

/** One app connected to Maya, whose messages the test injects above the radio. */
export const createMessagingApp = async options => {
  const app = await createTestApp(options);
  const connectionId = await app.addConnection('Maya');

  return {
    app,
    connectionId,
    getFind: () => selectFind(app.getState(), connectionId),
    listNotifications: kind =>
      app.fakes.notifier.listNotifications().filter(notification => notification.kind === kind),
    receiveMessage: (kind, remainingSeconds = 0) =>
      app.dispatch(messageReceived({connectionId, kind, remainingSeconds})),
    measureRssi: rssi => app.dispatch(rssiMeasured({connectionId, rssi})),
  };
};
