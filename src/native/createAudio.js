import Sound from 'react-native-nitro-sound';
import {CodedError} from '../domain/CodedError';
import {createSerialQueue} from './createSerialQueue';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DB = -60;

// Both platforms default to AAC in an MPEG-4 container, in stereo at 192 kbit/s.
const VOICE_SETTINGS = {AudioChannels: 1, AudioSamplingRate: 44100, AudioEncodingBitRate: 64000};

const convertToLevel = decibels => Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));

export const createAudio = ({platform}) => {
  // The library starts on a background thread. A stop that overtook it would leave it running.
  const enqueue = createSerialQueue();

  const startRecording = async ({path, onProgress}) => {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({currentPosition, currentMetering = SILENCE_DB}) =>
      onProgress({elapsedMs: currentPosition, level: convertToLevel(currentMetering)}),
    );
    await Sound.startRecorder(path, VOICE_SETTINGS, true);
  };

  const stopRecording = async () => {
    Sound.removeRecordBackListener();
    try {
      await Sound.stopRecorder();
    } catch (error) {
      if (platform.os === 'ios') {
        throw error;
      }
      // MediaRecorder.stop throws if no audio was encoded. The library then leaves its progress
      // timer running, and only a second call cancels it. That call's result has no meaning.
      await Sound.stopRecorder().catch(() => {});
      throw new CodedError('RECORDING_TOO_SHORT', error.message);
    }
  };

  const stopPlayback = async () => {
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  };

  const startPlayback = async ({path, onProgress, onEnd}) => {
    await stopPlayback();
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addPlayBackListener(({currentPosition}) => onProgress({elapsedMs: currentPosition}));
    Sound.addPlaybackEndListener(() => onEnd());
    await Sound.startPlayer(path);
  };

  return {
    startRecording: options => enqueue(() => startRecording(options)),
    stopRecording: () => enqueue(stopRecording),
    startPlayback: options => enqueue(() => startPlayback(options)),
    stopPlayback: () => enqueue(stopPlayback),
  };
};
