import {MINUTE_MS} from '../../src/domain/time';
import {selectCloseness, selectFind} from '../../src/redux/finds/selectors';
import {answerFind, requestFind, stopFind} from '../../src/redux/finds/thunks';
import {sayHi} from '../../src/redux/greetings/thunks';
import {createPair} from '../simulation/createPair';

const createUser = (device, peerDevice) => {
  const connectionId = device.getConnection(peerDevice).id;
  const getFind = () => selectFind(device.getState(), connectionId);
  const answerRequest = isAllowed =>
    device.dispatch(answerFind({connectionId, findId: getFind().id, isAllowed}));

  return {
    device,
    connectionId,
    getFind,
    getCloseness: () =>
      selectCloseness(device.getState(), connectionId, device.services.clock.now()),
    listGreetings: () => device.getState().greetings,
    listNotifications: kind =>
      device.listNotifications().filter(notification => notification.kind === kind),
    sayHi: () => device.dispatch(sayHi(connectionId)),
    requestFind: () => device.dispatch(requestFind(connectionId)),
    allowFind: () => answerRequest(true),
    declineFind: () => answerRequest(false),
    stopFind: () => device.dispatch(stopFind(connectionId)),
  };
};

/** The result of createPair, in range, plus `sam` (device A) and `maya` (device B). */
export const createNearbyPair = async (platformA = 'android', platformB = 'android', seed = 1) => {
  const pair = await createPair({platform: platformA}, {platform: platformB}, {seed});
  const {simulation, deviceA, deviceB} = pair;
  const sam = createUser(deviceA, deviceB);
  const maya = createUser(deviceB, deviceA);
  await pair.stayTogether(MINUTE_MS);

  const deliverRequest = async () => {
    sam.requestFind();
    await simulation.waitUntil(() => maya.getFind()?.isAwaitingUser && sam.getFind().deliveredAt);
  };

  return {
    ...pair,
    sam,
    maya,
    deliverRequest,
    startFind: async () => {
      await deliverRequest();
      maya.allowFind();
      await simulation.waitUntil(() => sam.getFind().state === 'active');
    },
  };
};
