import Sound from 'react-native-nitro-sound';
import {createAudio} from '../../src/native/createAudio';
import {ANDROID, flushPromises} from './doubles/platforms';

jest.mock('react-native-nitro-sound', () => ({}));

let native;
let audio;

// Follows the Android module, which starts on a background thread.
beforeEach(() => {
  native = {isRecording: false, isTimerRunning: false, hasAudio: true, playingPath: null};
  Object.assign(Sound, {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: listener => (native.emitRecordProgress = listener),
    removeRecordBackListener: () => (native.emitRecordProgress = null),
    addPlayBackListener: listener => (native.emitPlayProgress = listener),
    removePlayBackListener: () => (native.emitPlayProgress = null),
    addPlaybackEndListener: listener => (native.emitEnd = listener),
    removePlaybackEndListener: () => (native.emitEnd = null),
    startRecorder: async (path, settings, isMetering) => {
      await flushPromises();
      Object.assign(native, {path, isMetering, isRecording: true, isTimerRunning: true});
    },
    stopRecorder: async () => {
      const isFailure = native.isRecording && !native.hasAudio;
      native.isRecording = false;
      if (isFailure) {
        throw new Error('stop failed.');
      }
      native.isTimerRunning = false;
    },
    startPlayer: async path => {
      await flushPromises();
      native.playingPath = path;
    },
    stopPlayer: async () => (native.playingPath = null),
  });
  audio = createAudio({platform: ANDROID});
});

const createOptions = () => ({path: '/clip.m4a', onProgress: jest.fn(), onEnd: jest.fn()});

test('records to a plain path with metering', async () => {
  await audio.startRecording(createOptions());
  expect(native).toMatchObject({path: '/clip.m4a', isMetering: true});
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %i dB as level %d', async (currentMetering, level) => {
  const options = createOptions();
  await audio.startRecording(options);
  native.emitRecordProgress({currentPosition: 100, currentMetering});
  expect(options.onProgress.mock.calls).toEqual([[{elapsedMs: 100, level}]]);
});

test('stops a recording that is still starting', async () => {
  await Promise.all([audio.startRecording(createOptions()), audio.stopRecording()]);
  expect(native.isRecording).toBe(false);
});

test('reports a recording without audio and cancels its timer', async () => {
  native.hasAudio = false;
  await audio.startRecording(createOptions());
  await expect(audio.stopRecording()).rejects.toMatchObject({code: 'RECORDING_TOO_SHORT'});
  expect(native.isTimerRunning).toBe(false);
});

test('stops a playback that is still starting', async () => {
  await Promise.all([audio.startPlayback(createOptions()), audio.stopPlayback()]);
  expect(native.playingPath).toBeNull();
});

test('reports playback progress', async () => {
  const options = createOptions();
  await audio.startPlayback(options);
  native.emitPlayProgress({currentPosition: 300, duration: 900});
  expect(options.onProgress.mock.calls).toEqual([[{elapsedMs: 300}]]);
});

test('reports the end to the latest playback only', async () => {
  const playbacks = [createOptions(), createOptions()];
  await Promise.all(playbacks.map(audio.startPlayback));
  native.emitEnd();
  expect(playbacks.map(({onEnd}) => onEnd.mock.calls.length)).toEqual([0, 1]);
});
