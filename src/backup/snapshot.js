import {getPairingSecretName} from '../storage/secrets';
import {PERSISTED_SLICE_NAMES} from '../storage/stateEntries';

// The drive link belongs to one phone, and a Find session expires within minutes.
const EXCLUDED_SLICE_NAMES = ['backup', 'finds'];

export const pickBackedUpSlices = state =>
  Object.fromEntries(
    PERSISTED_SLICE_NAMES.filter(name => !EXCLUDED_SLICE_NAMES.includes(name)).map(name => [
      name,
      state[name],
    ]),
  );

/** Returns `{state, secrets}`, where `secrets` has the pairing secret of each `secretId`. */
export const createSnapshot = (state, storage) => ({
  state: pickBackedUpSlices(state),
  secrets: Object.fromEntries(
    Object.values(state.connections).flatMap(({secretId}) => {
      const text = secretId && storage.getSecret(getPairingSecretName(secretId));
      return text ? [[secretId, JSON.parse(text)]] : [];
    }),
  ),
});
