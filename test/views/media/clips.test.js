import {screen} from '@testing-library/react-native';

import {createClipRow} from '../../factories/createClosedMoment';
import {advanceTime, applyChange, press} from '../renderApp';
import {refusePermission, renderMoment} from './renderMoment';

const renderClips = (count, options) =>
  renderMoment({media: Array.from({length: count}, () => createClipRow()), ...options});

test('acceptance 6: recording stops at 10 s and the clip is attached', async () => {
  const {app, getMoment, readMediaFile} = await renderMoment();
  await press('Record a clip');
  await advanceTime(app, 15_000);

  const [clip] = getMoment().media;
  expect(clip.durationMs).toBe(10_000);
  // The fake recorder writes one byte for each millisecond that it ran.
  expect(readMediaFile(clip)).toHaveLength(10_000);
  expect(screen.getByRole('button', {name: 'Play clip 1'})).toBeOnTheScreen();
});

test('counts down, and attaches the clip when stopped early', async () => {
  const {app} = await renderMoment();
  await press('Record a clip');
  await advanceTime(app, 3000);
  expect(screen.getByText('0:07 left')).toBeOnTheScreen();
  await press('Stop recording');
  expect(screen.getByText('0:03')).toBeOnTheScreen();
});

test('keeps the recording when the screen is left', async () => {
  const {app, getMoment} = await renderMoment();
  await press('Record a clip');
  await advanceTime(app, 2000);
  await press('Back');
  expect(app.fakes.audio.isRecording()).toBe(false);
  expect(getMoment().media).toMatchObject([{durationMs: 2000}]);
});

test('says that a recording was too short', async () => {
  await renderMoment();
  await press('Record a clip');
  await press('Stop recording');
  expect(screen.getByRole('alert')).toHaveTextContent(/too short/);
});

test('offers to record again after the recorder failed to start', async () => {
  const {app} = await renderMoment();
  app.fakes.audio.startRecording = () => Promise.reject(new Error('Microphone is in use'));
  await press('Record a clip');
  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be recorded/);
  expect(screen.getByRole('button', {name: 'Record a clip'})).toBeOnTheScreen();
});

test('explains a refused microphone permission and records nothing', async () => {
  const {app} = await renderMoment();
  refusePermission(app, 'microphone');
  await press('Record a clip');
  expect(screen.getByText('The microphone isn’t allowed')).toBeOnTheScreen();
  expect(app.fakes.audio.isRecording()).toBe(false);
});

test('replaces the record button with a hint at 5 clips', async () => {
  await renderClips(5);
  expect(screen.queryByRole('button', {name: 'Record a clip'})).toBeNull();
  expect(screen.getByText(/holds up to 5 clips/)).toBeOnTheScreen();
});

test('shows the remaining time during playback, and resets at its end', async () => {
  const {app} = await renderClips(1);
  await press('Play clip 1');
  await applyChange(app, () => app.fakes.audio.playback.onProgress({elapsedMs: 3000}));
  expect(screen.getByText('0:01')).toBeOnTheScreen();
  await applyChange(app, () => app.fakes.audio.playback.onEnd());
  expect(screen.getByText('0:04')).toBeOnTheScreen();
});

test('plays one clip at a time, and ignores a late end of the previous one', async () => {
  const {app, getMoment} = await renderClips(2);
  await press('Play clip 1');
  const firstPlayback = app.fakes.audio.playback;
  await press('Play clip 2');
  await applyChange(app, () => firstPlayback.onEnd());
  expect(app.fakes.audio.playback.path).toContain(getMoment().media[1].fileName);
  expect(screen.getByRole('button', {name: 'Play clip 1'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Stop clip 2'})).toBeOnTheScreen();
});

test.each([
  ['the screen is left', () => press('Back')],
  ['the app is left', app => applyChange(app, () => app.phone.setAppState('background'))],
  ['a recording starts', () => press('Record a clip')],
])('stops playback when %s', async (description, interrupt) => {
  const {app} = await renderClips(1);
  await press('Play clip 1');
  await interrupt(app);
  expect(app.fakes.audio.playback).toBeNull();
});

test('deletes a clip and its file after confirmation', async () => {
  const {getMoment, listFilePaths} = await renderClips(1);
  await press('Delete clip 1');
  await press('Delete');
  expect(getMoment().media).toEqual([]);
  expect(listFilePaths()).toEqual([]);
});

test('shows a placeholder for a missing file', async () => {
  await renderClips(1, {prepare: app => app.fakes.fileStore.files.clear()});
  expect(screen.getByText('This clip is missing from your phone.')).toBeOnTheScreen();
});
