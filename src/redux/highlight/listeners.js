import {connectionChanged} from '../connections/slice';
import {clockTicked} from '../lifecycleActions';
import {momentSaved, momentsRemoved} from '../moments/slice';
import {selectHighlight} from './selectors';
import {renewHighlight, repairHighlight} from './thunks';

const canInvalidateHighlight = (action, state) => {
  const momentId = selectHighlight(state)?.momentId;
  return (
    (momentSaved.match(action) && action.payload.moment.id === momentId) ||
    (momentsRemoved.match(action) && action.payload.some(moment => moment.id === momentId)) ||
    (connectionChanged.match(action) && 'isHidden' in action.payload.changes)
  );
};

export const addHighlightListeners = startListening => {
  startListening({
    actionCreator: clockTicked,
    effect: ({payload: nowMs}, {dispatch}) => dispatch(renewHighlight(nowMs)),
  });
  startListening({
    predicate: canInvalidateHighlight,
    effect: (action, {dispatch}) => dispatch(repairHighlight()),
  });
};
