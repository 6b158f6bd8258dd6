import {PNG} from 'pngjs';
import {settingsChanged} from '../../src/redux/settings/slice';
import {openPreview} from './harness/openPreview';
import {savePoster} from './savePoster';

const openPosterEditor = async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.openTab('Books');
  await phoneA.getByRole('button', /September\s*2026/).click();
  await phoneA.pressButton('Make poster');
  return phoneA;
};

const countColors = ({data}) => new Set(new Uint32Array(new Uint8Array(data).buffer)).size;

test('saves a 1080 × 1350 poster that is not blank, and only on request', async () => {
  const phone = await openPosterEditor();
  await phone.getByRole('radio', 'Scrapbook').click();
  expect(await phone.listOutputs()).toEqual([]);
  const image = PNG.sync.read(await savePoster(phone));

  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect(countColors(image)).toBeGreaterThan(5000);
  await phone.getByText('First poster').waitFor();
});

test('exports the same poster in dark mode with large text', async () => {
  const phone = await openPosterEditor();
  for (const name of ['Notes', 'Places', 'Name']) {
    await phone.getByRole('checkbox', name).click();
  }
  const expected = await savePoster(phone);
  await phone.dispatch(settingsChanged({colorScheme: 'dark', textScale: 1.3}));

  expect((await savePoster(phone)).equals(expected)).toBe(true);
});

test('the year in review totals the year, and leads to a book and a favorite', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const {moments} = await phoneA.getState();
  const yearMoments = Object.keys(moments).flatMap(key =>
    key.startsWith('2026') ? moments[key] : [],
  );
  await phoneA.openTab('Books');
  await phoneA.pressButton('Year in review, 2026');
  await phoneA.getByText(String(yearMoments.length), {exact: true}).waitFor();

  await phoneA.getByRole('button', /^March, \d+ days together/).click();
  await phoneA.getByRole('heading', 'March 2026').waitFor();
  await phoneA.pressButton('Back');
  await phoneA
    .getByRole('button', /^Photo \d+ from/)
    .first()
    .click();
  await phoneA.getByRole('button', /^Delete moment/).waitFor();

  const {viewedMomentId} = (await phoneA.getState()).session;
  expect(yearMoments.find(moment => moment.id === viewedMomentId).favorite).toBe(true);
});
