import {clockTicked} from '../lifecycleActions';
import {closeExpiredMoments} from './thunks';

export const addPresenceListeners = startListening => {
  startListening({
    actionCreator: clockTicked,
    effect: ({payload: nowMs}, {dispatch}) => dispatch(closeExpiredMoments(nowMs)),
  });
};
