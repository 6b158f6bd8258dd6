import {CodedError} from '../../src/domain/CodedError';

const PROGRESS_INTERVAL_MS = 100;
const MIN_RECORDING_DURATION_MS = 300;

/** A pick returns one temporary file for each entry of `nextPhotos`, which holds file bytes. */
export const createFakePhotoPicker = ({fileStore}) => {
  const directory = `${fileStore.cacheDirectory}/picker`;
  let fileCount = 0;

  const pickPhotos = async maxCount => {
    await fileStore.makeDirectory(directory);
    return photoPicker.nextPhotos.splice(0, maxCount).map(bytes => {
      fileCount += 1;
      const path = `${directory}/IMG_20260614_${fileCount}.jpg`;
      fileStore.files.set(path, bytes);
      return {path};
    });
  };

  const photoPicker = {
    nextPhotos: [],
    pickFromGallery: pickPhotos,
    takePhoto: () => pickPhotos(1),
    clearCache: () => fileStore.remove(directory),
  };
  return photoPicker;
};

export const createFakeAudio = ({clock, fileStore}) => {
  let recording = null;

  const scheduleProgress = onProgress => {
    recording.cancelTimer = clock.setTimer(() => {
      const elapsedMs = clock.now() - recording.startedAt;
      scheduleProgress(onProgress);
      onProgress({elapsedMs, level: Math.abs(Math.sin(elapsedMs / 400))});
    }, PROGRESS_INTERVAL_MS);
  };

  const audio = {
    /** `{path, onProgress, onEnd}` of the clip that is playing, or null. */
    playback: null,
    isRecording: () => recording !== null,
    startRecording: async ({path, onProgress}) => {
      await fileStore.writeBytes(path, new Uint8Array());
      recording = {path, startedAt: clock.now()};
      scheduleProgress(onProgress);
    },
    stopRecording: async () => {
      if (recording === null) {
        throw new Error('stopRecording was called without a recording');
      }
      const {path, startedAt, cancelTimer} = recording;
      const durationMs = clock.now() - startedAt;
      recording = null;
      cancelTimer();
      if (durationMs < MIN_RECORDING_DURATION_MS) {
        throw new CodedError('RECORDING_TOO_SHORT', `Recording lasted ${durationMs} ms`);
      }
      await fileStore.writeBytes(path, new Uint8Array(Math.round(durationMs)).fill(1));
    },
    startPlayback: async playback => {
      audio.playback = playback;
    },
    stopPlayback: async () => {
      audio.playback = null;
    },
  };
  return audio;
};

export const createFakeGallery = ({fileStore}) => {
  const savedImages = [];
  return {
    savedImages,
    saveImage: async path => {
      savedImages.push(await fileStore.readBytes(path));
    },
  };
};

export const createFakeLocator = () => {
  const locator = {
    position: {lat: 48.85837, lng: 2.294481, accuracyM: 12},
    getCurrentPosition: async () => locator.position,
  };
  return locator;
};

export const createFakeViewCapture = ({fileStore}) => {
  const capturedSizes = [];
  return {
    capturedSizes,
    captureView: async (viewRef, size) => {
      capturedSizes.push(size);
      const path = `${fileStore.cacheDirectory}/capture-${capturedSizes.length}.png`;
      await fileStore.writeBytes(path, Uint8Array.of(0x89, 0x50, 0x4e, 0x47));
      return path;
    },
  };
};
