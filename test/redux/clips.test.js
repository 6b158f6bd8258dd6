import {recordClip} from '../../src/redux/media/clipThunks';
import {deleteMoment} from '../../src/redux/moments/thunks';
import {createAppWithMoment} from '../factories/createAppWithMoment';
import {createClipRow} from '../factories/createClosedMoment';

/** `errorCode` resolves when the recording ends, to null if the clip was attached. */
const startRecording = ({app, momentId}) => {
  const controller = new AbortController();
  const errorCode = app
    .dispatch(recordClip(momentId, {signal: controller.signal, onProgress: () => {}}))
    .then(
      () => null,
      error => error.code ?? error.message,
    );
  return {errorCode, stop: () => controller.abort()};
};

const record = async (context, durationMs) => {
  const {errorCode, stop} = startRecording(context);
  await context.app.advanceTime(durationMs);
  stop();
  return errorCode;
};

test('attaches a stopped recording with its duration and levels', async () => {
  const context = await createAppWithMoment();
  await record(context, 3000);
  const [clip] = context.getMoment().media;
  expect(clip).toMatchObject({kind: 'clip', fileName: `${clip.id}.m4a`, durationMs: 3000});
  expect(clip.levels).toHaveLength(30);
  expect(clip.levels.filter(level => !Number.isInteger(level) || level > 100)).toEqual([]);
  expect(context.readMediaFile(clip)).toHaveLength(clip.byteCount);
  expect(context.listFilePaths()).toHaveLength(1);
});

test('stops the recorder once when the limit, a tap and the background coincide', async () => {
  const context = await createAppWithMoment();
  const stopRecording = jest.spyOn(context.app.fakes.audio, 'stopRecording');
  const {errorCode, stop} = startRecording(context);
  await context.app.advanceTime(10_000);
  stop();
  context.app.phone.setAppState('background');
  expect(await errorCode).toBeNull();
  expect(stopRecording).toHaveBeenCalledTimes(1);
});

test('stops at 10,000 ms when the recorder reports no progress', async () => {
  const context = await createAppWithMoment();
  const {audio} = context.app.fakes;
  const startAudio = audio.startRecording;
  audio.startRecording = ({path}) => startAudio({path, onProgress: () => {}});
  startRecording(context);
  await context.app.advanceTime(10_000);
  expect(audio.isRecording()).toBe(false);
  expect(context.getMoment().media).toMatchObject([{durationMs: 10_000}]);
});

test.each(['inactive', 'background'])(
  'keeps the recording when the app becomes %s',
  async state => {
    const context = await createAppWithMoment();
    const {errorCode} = startRecording(context);
    await context.app.advanceTime(4000);
    context.app.phone.setAppState(state);
    await errorCode;
    expect(context.getMoment().media).toMatchObject([{durationMs: 4000}]);
  },
);

test('saves nothing for a very short recording', async () => {
  const context = await createAppWithMoment();
  expect(await record(context, 100)).toBe('RECORDING_TOO_SHORT');
  expect(context.getMoment().media).toEqual([]);
  expect(context.listFilePaths()).toEqual([]);
});

test('releases the microphone when stopped before the recorder has started', async () => {
  const context = await createAppWithMoment();
  const {errorCode, stop} = startRecording(context);
  stop();
  expect(await errorCode).toBe('RECORDING_TOO_SHORT');
  expect(context.app.fakes.audio.isRecording()).toBe(false);
});

test('refuses a sixth clip', async () => {
  const context = await createAppWithMoment({
    media: Array.from({length: 5}, () => createClipRow()),
  });
  expect(await startRecording(context).errorCode).toBe('LIMIT_REACHED');
});

test('refuses to start on a full disk', async () => {
  const context = await createAppWithMoment();
  context.app.fakes.fileStore.capacityByteCount = 1000;
  expect(await startRecording(context).errorCode).toBe('DISK_FULL');
});

test('leaves no file when the moment is deleted during the recording', async () => {
  const context = await createAppWithMoment();
  const {errorCode} = startRecording(context);
  await context.app.advanceTime(1000);
  await context.app.dispatch(deleteMoment(context.momentId));
  await context.app.advanceTime(9000);
  expect(await errorCode).toBe('MOMENT_DELETED');
  expect(context.listFilePaths()).toEqual([]);
});
