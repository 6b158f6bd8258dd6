import {fireEvent, screen} from '@testing-library/react-native';

import {createPhotoRow} from '../../factories/createClosedMoment';
import {createTestApp} from '../../factories/createTestApp';
import {applyChange, press, renderApp} from '../renderApp';

const startExport = async app => {
  await renderApp(app, {name: 'Export'});
  await press('Export without encryption');
};

test('saves only after the user asks', async () => {
  const app = await createTestApp();
  await startExport(app);
  expect(app.fakes.documentPicker.savedFiles).toHaveLength(0);
  await press('Save ZIP file');
  expect(screen.getByText('Export saved')).toBeVisible();
  expect(app.fakes.documentPicker.savedFiles).toHaveLength(1);
});

test.each(['Cancel', 'Back'])('deletes the unsaved file on %s', async buttonName => {
  const app = await createTestApp();
  await startExport(app);
  await press(buttonName);
  expect(await screen.findByText('Export canceled')).toBeVisible();
  expect(app.fakes.fileStore.files.size).toBe(0);
});

test('says how much space to free, and succeeds on the next attempt', async () => {
  const app = await createTestApp();
  app.fakes.fileStore.capacityByteCount = 1_000_000;
  await startExport(app);
  expect(screen.getByText(/Free up 20 MB/)).toBeVisible();
  app.fakes.fileStore.capacityByteCount = 1e9;
  await press('Try again');
  expect(screen.getByText('Your export is ready')).toBeVisible();
});

test('says how many files were missing', async () => {
  const app = await createTestApp();
  app.addMoment({connectionId: await app.addConnection(), media: [createPhotoRow()]});
  await startExport(app);
  await press('Save ZIP file');
  expect(screen.getByText('1 photo or clip left out')).toBeVisible();
});

test('a double tap on Done closes one screen', async () => {
  const app = await createTestApp();
  await renderApp(app, {name: 'Privacy'});
  await press(/Export your data/);
  await press('Export without encryption');
  await press('Save ZIP file');
  const doneButton = screen.getByRole('button', {name: 'Done'});
  await applyChange(app, () => [doneButton, doneButton].forEach(button => fireEvent.press(button)));
  expect(screen.getByRole('heading', {name: 'Your privacy'})).toBeVisible();
});
