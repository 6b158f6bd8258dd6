import {hasPairingExpired} from '../../domain/connections';
import {clockTicked} from '../lifecycleActions';
import {cancelPairing} from './pairingThunks';
import {selectConnections} from './selectors';

export const addConnectionListeners = startListening => {
  startListening({
    actionCreator: clockTicked,
    effect: ({payload: nowMs}, {dispatch, getState}) => {
      selectConnections(getState())
        .filter(({pairing}) => pairing !== null && hasPairingExpired(pairing, nowMs))
        .forEach(({id}) => dispatch(cancelPairing(id)));
    },
  });
};
