import {getRole} from '../../bluetooth/keys';
import {getDeviceSecret, getPairingSecret} from '../../storage/secrets';
import {selectConnection, selectDetectablePairings} from '../connections/selectors';
import {selectIsOnboarded} from '../profile/selectors';
import {detectionStatusChanged} from './slice';

const PERMISSION_NAMES = ['bluetooth', 'scanLocation', 'notifications', 'background'];

/** Checks every requirement again. Call it after requesting a permission. */
export const refreshDetectionStatus =
  () =>
  async (dispatch, getState, {clock, detector, permissions, radio}) => {
    if (!selectIsOnboarded(getState())) {
      return;
    }
    const statuses = Object.fromEntries(
      await Promise.all(PERMISSION_NAMES.map(async name => [name, await permissions.check(name)])),
    );
    // Without the permission, the first use of the radio would show the iOS prompt.
    const radioState = statuses.bluetooth === 'granted' ? await radio.getState() : null;
    dispatch(detectionStatusChanged({permissions: statuses, radioState, checkedAt: clock.now()}));
    // Only a new scan reveals whether location was switched on or off.
    detector.restartScan();
  };

export const loadDetectorKeys =
  () =>
  (dispatch, getState, {detector, storage}) => {
    const keys = [];
    const connectionIdsWithoutKey = [];
    for (const {connectionId, secretId} of selectDetectablePairings(getState())) {
      const secret = getPairingSecret(storage, secretId);
      if (secret === null) {
        connectionIdsWithoutKey.push(connectionId);
      } else {
        keys.push({
          connectionId,
          secretId,
          sharedKey: secret.sharedKey,
          role: getRole(secret.myHalf, secret.peerHalf),
          isPending: selectConnection(getState(), connectionId).secretId !== secretId,
        });
      }
    }
    detector.setKeys({deviceSecret: keys.length > 0 ? getDeviceSecret(storage) : null, keys});
    dispatch(detectionStatusChanged({connectionIdsWithoutKey}));
  };
