import {CodedError} from '../../src/domain/CodedError';
import {decodeClipDurationMs, encodeClip, getSyntheticLevel} from '../samples/clips';

const PROGRESS_INTERVAL_MS = 100;
const MIN_RECORDING_MS = 300;

/** Records synthetic levels and plays in silence, on the simulated clock. */
export const createAudio = ({clock, fileStore}) => {
  let recording = null;
  let stopPlaybackProgress = null;

  /** Calls `listener(elapsedMs)` repeatedly, and returns a function that stops the calls. */
  const startProgress = listener => {
    const startAt = clock.now();
    let cancelTimer;
    const scheduleReport = () => {
      cancelTimer = clock.setTimer(() => {
        scheduleReport();
        listener(clock.now() - startAt);
      }, PROGRESS_INTERVAL_MS);
    };
    scheduleReport();
    return () => cancelTimer();
  };

  const stopPlayback = async () => stopPlaybackProgress?.();

  return {
    startRecording: async ({path, onProgress}) => {
      const stopProgress = startProgress(elapsedMs =>
        onProgress({elapsedMs, level: getSyntheticLevel(clock.now())}),
      );
      recording = {path, startAt: clock.now(), stopProgress};
    },

    stopRecording: async () => {
      const {path, startAt, stopProgress} = recording;
      const durationMs = clock.now() - startAt;
      recording = null;
      stopProgress();
      if (durationMs < MIN_RECORDING_MS) {
        throw new CodedError('RECORDING_TOO_SHORT', `The recording lasted ${durationMs} ms`);
      }
      await fileStore.writeBytes(path, encodeClip(durationMs));
    },

    startPlayback: async ({path, onProgress, onEnd}) => {
      const durationMs = decodeClipDurationMs(await fileStore.readBytes(path));
      stopPlayback();
      stopPlaybackProgress = startProgress(elapsedMs => {
        if (elapsedMs < durationMs) {
          onProgress({elapsedMs});
        } else {
          stopPlayback();
          onEnd();
        }
      });
    },

    stopPlayback,
  };
};
