import {CodedError} from '../../domain/CodedError';
import {MAX_CLIP_DURATION_MS} from '../../domain/media';
import {selectMoment} from '../moments/selectors';
import {attachMedia, requireFreeSlots} from './thunks';

// The recorder reports a full disk only as a generic failure, after the user has spoken.
const MIN_FREE_BYTE_COUNT = 1_000_000;
const MIN_CLIP_DURATION_MS = 300;

/**
 * Records to `path` until `signal` aborts, the limit is reached or the app leaves the foreground.
 * The recorder has no limit of its own, and its progress events stop during an interruption.
 */
const recordAudio = async ({path, signal, onProgress}, {appState, audio, clock}) => {
  let progress = {elapsedMs: 0, levels: []};
  let requestStop;
  const stopRequest = new Promise(resolve => {
    requestStop = resolve;
  });

  const handleProgress = ({elapsedMs, level}) => {
    progress = {
      elapsedMs: Math.min(Math.round(elapsedMs), MAX_CLIP_DURATION_MS),
      levels: [...progress.levels, Math.round(level * 100)],
    };
    onProgress(progress);
    if (elapsedMs >= MAX_CLIP_DURATION_MS) {
      requestStop(MAX_CLIP_DURATION_MS);
    }
  };

  await audio.startRecording({path, onProgress: handleProgress});

  const stopNow = () => requestStop(progress.elapsedMs);
  const cancelTimer = clock.setTimer(() => requestStop(MAX_CLIP_DURATION_MS), MAX_CLIP_DURATION_MS);
  const unsubscribe = appState.subscribe(state => state !== 'active' && stopNow());
  signal.addEventListener('abort', stopNow);
  if (signal.aborted || appState.getState() === 'background') {
    stopNow();
  }

  const durationMs = await stopRequest;
  cancelTimer();
  unsubscribe();
  await audio.stopRecording();
  return {durationMs, levels: progress.levels};
};

/**
 * Records a clip and attaches it. Aborting `signal` stops the recording and keeps it.
 * `onProgress({elapsedMs, levels})` runs about every 100 ms. The caller obtains the permission.
 */
export const recordClip =
  (momentId, {signal, onProgress}) =>
  async (dispatch, getState, services) => {
    const {clock, crypto, fileStore, reportError, storage} = services;
    requireFreeSlots(selectMoment(getState(), momentId), 'clip');
    if ((await fileStore.getFreeByteCount()) < MIN_FREE_BYTE_COUNT) {
      throw new CodedError('DISK_FULL', `Less than ${MIN_FREE_BYTE_COUNT} bytes are free`);
    }
    const id = crypto.randomUuid();
    const fileName = `${id}.m4a`;
    const path = `${await storage.getScratchDirectory()}/${fileName}`;
    try {
      const {durationMs, levels} = await recordAudio({path, signal, onProgress}, services);
      const byteCount = await fileStore.getByteCount(path);
      // iOS also stops without an error when nothing was recorded.
      if (durationMs < MIN_CLIP_DURATION_MS) {
        throw new CodedError('RECORDING_TOO_SHORT', `Recording lasted ${durationMs} ms`);
      }
      const row = {
        id,
        kind: 'clip',
        fileName,
        byteCount,
        createdAt: clock.now(),
        durationMs,
        levels,
      };
      await dispatch(attachMedia(momentId, row, () => storage.moveMediaFile(fileName, path)));
    } finally {
      await fileStore.remove(path).catch(reportError);
    }
  };
