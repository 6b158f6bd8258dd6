import {MINUTE_MS} from '../domain/time';

// A failure can be temporary, such as another app holding every advertising slot.
const RETRY_INTERVAL_MS = MINUTE_MS;

/** Keeps the peripheral advertising, and learns whether this phone can. */
export const createAdvertiser = ({radio, deadlines}, peripheral) => {
  let session = null;
  let canAdvertise = true;

  const startAdvertising = async () => {
    const newSession = {restartAt: Infinity};
    session = newSession;
    const onFrame = frame => session === newSession && peripheral.handleFrame(frame);
    const hasStarted = await radio.startAdvertising({onFrame}).then(
      () => true,
      () => false,
    );
    if (session === newSession) {
      canAdvertise = hasStarted;
      session.restartAt = hasStarted ? Infinity : deadlines.now() + RETRY_INTERVAL_MS;
      deadlines.requestEvaluation();
    }
  };

  return {
    canAdvertise: () => canAdvertise,

    evaluate: () => {
      if (session === null || deadlines.isDue(session.restartAt)) {
        startAdvertising();
      }
    },

    /** The next evaluation starts a new peripheral, which has a new address on Android. */
    stop: () => {
      if (session !== null) {
        session = null;
        peripheral.closeChannels();
        radio.stopAdvertising();
      }
    },
  };
};
