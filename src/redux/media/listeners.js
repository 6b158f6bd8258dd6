import {stateLoaded} from '../lifecycleActions';
import {momentsRemoved} from '../moments/slice';
import {deleteUnusedPlaces} from '../places/thunks';

const hasNamedPoint = moment => moment.points.some(point => point.placeId !== null);

export const addMediaListeners = (startListening, {photoPicker, storage}) => {
  // A failed load dispatches no stateLoaded, so nothing is deleted after one.
  startListening({
    actionCreator: stateLoaded,
    effect: async (action, {dispatch}) => {
      await Promise.all([photoPicker.clearCache(), storage.waitForCleanup()]);
      dispatch(deleteUnusedPlaces());
    },
  });

  startListening({
    predicate: action => momentsRemoved.match(action) && action.payload.some(hasNamedPoint),
    effect: async (action, {dispatch}) => {
      // The thunk that removed the moments may move their points to another moment next.
      await Promise.resolve();
      dispatch(deleteUnusedPlaces());
    },
  });
};
