import {CodedError} from '../../domain/CodedError';
import {getDisplayNameError} from '../../domain/pairingCode';
import {normalizeName} from '../../domain/text';
import {cancelPairing} from '../connections/pairingThunks';
import {selectConnections} from '../connections/selectors';
import {endCurrentMoment} from '../presence/thunks';
import {selectProfile} from './selectors';
import {profileChanged, profileCreated} from './slice';

/** Creates the profile on first use. */
export const saveDisplayName =
  text =>
  (dispatch, getState, {clock, crypto}) => {
    const errorCode = getDisplayNameError(text);
    if (errorCode) {
      throw new CodedError(errorCode, `displayName is invalid: ${errorCode}`);
    }
    const displayName = normalizeName(text);
    dispatch(
      selectProfile(getState())
        ? profileChanged({displayName})
        : profileCreated({id: crypto.randomUuid(), displayName, createdAt: clock.now()}),
    );
  };

export const completeOnboarding = () => profileChanged({isOnboarded: true});

export const setNotificationsEnabled = notificationsEnabled =>
  profileChanged({notificationsEnabled});

export const setDetectionEnabled = detectionEnabled => (dispatch, getState) => {
  dispatch(profileChanged({detectionEnabled}));
  if (!detectionEnabled) {
    selectConnections(getState()).forEach(({id}) => dispatch(endCurrentMoment(id)));
  }
};

export const regenerateCode =
  () =>
  (dispatch, getState, {crypto}) => {
    dispatch(profileChanged({id: crypto.randomUuid()}));
    selectConnections(getState()).forEach(({id}) => dispatch(cancelPairing(id)));
  };
