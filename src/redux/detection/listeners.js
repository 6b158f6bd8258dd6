import {selectDetectablePairings} from '../connections/selectors';
import {appStateChanged} from '../lifecycleActions';
import {selectIsOnboarded} from '../profile/selectors';
import {selectIsBluetoothPermitted, selectIsRadioAvailable} from './selectors';
import {detectionStatusChanged} from './slice';
import {loadDetectorKeys, refreshDetectionStatus} from './thunks';

const hasChanged = selector => (action, state, previousState) =>
  selector(state) !== selector(previousState);

export const addDetectionListeners = startListening => {
  startListening({
    predicate: hasChanged(selectDetectablePairings),
    effect: (action, {dispatch}) => dispatch(loadDetectorKeys()),
  });

  startListening({
    predicate: hasChanged(selectIsRadioAvailable),
    effect: (action, {extra, getState}) =>
      extra.detector.setRadioAvailable(selectIsRadioAvailable(getState())),
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectIsOnboarded(state) !== selectIsOnboarded(previousState) ||
      (appStateChanged.match(action) && action.payload === 'active'),
    effect: (action, {dispatch}) => dispatch(refreshDetectionStatus()),
  });

  startListening({
    predicate: (action, state) => selectIsBluetoothPermitted(state),
    effect: (action, {dispatch, extra, unsubscribe}) => {
      unsubscribe();
      extra.radio.onStateChange(radioState => dispatch(detectionStatusChanged({radioState})));
    },
  });
};
