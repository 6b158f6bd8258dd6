// Writes contact sheets of exported posters: one column for each style, one row for each variant.
// They are for visual review, so `npm run test:browser` does not match this directory.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {connectionChanged} from '../../../src/redux/connections/slice';
import {momentSaved} from '../../../src/redux/moments/slice';
import {openPreview} from '../../browser/harness/openPreview';
import {savePoster} from '../../browser/savePoster';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../build/screenshots');
const STYLE_NAMES = ['Classic', 'Cover', 'Scrapbook', 'Midnight', 'Calendar'];
const MONTH_KEY = '2026-09';

/** Runs in the page. Takes rows of PNG images as base64, and returns them as one. */
const drawSheet = async rows => {
  const [width, height, gap] = [360, 450, 12];
  const getOffset = (index, size) => gap + index * (size + gap);
  const canvas = document.createElement('canvas');
  canvas.width = getOffset(rows[0].length, width);
  canvas.height = getOffset(rows.length, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.fillStyle = '#dcd6d0';
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const [rowIndex, sources] of rows.entries()) {
    for (const [index, source] of sources.entries()) {
      const image = Object.assign(new Image(), {src: `data:image/png;base64,${source}`});
      await image.decode();
      context.drawImage(image, getOffset(index, width), getOffset(rowIndex, height), width, height);
    }
  }
  return canvas.toDataURL().split(',')[1];
};

const exportEachStyle = async phone => {
  const images = [];
  for (const name of STYLE_NAMES) {
    await phone.getByRole('radio', name).click();
    images.push((await savePoster(phone)).toString('base64'));
  }
  return images;
};

/** Presses `toggleNames`, then exports a row for each of `photoCounts`, which must descend. */
const writeSheet = async (phone, name, {toggleNames, photoCounts}) => {
  await phone.navigate('PosterEditor', {monthKey: MONTH_KEY});
  await phone.getByText('Photos · 6 of 6').waitFor();
  await phone.getByText(/unlock at/).waitFor({state: 'hidden'});
  for (const toggleName of toggleNames) {
    await phone.getByRole('checkbox', toggleName).click();
  }
  const rows = [];
  for (const photoCount of photoCounts) {
    while (!(await phone.getByText(`Photos · ${photoCount} of 6`).isVisible())) {
      await phone
        .getByRole('checkbox', /on the poster/)
        .last()
        .click();
    }
    rows.unshift(await exportEachStyle(phone));
  }
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  const sheet = await phone.page.evaluate(drawSheet, rows);
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), sheet, 'base64');
};

test('every style with 0, 1, 3 and 6 photos', async () => {
  const {phoneA} = await openPreview({data: 'sample'});

  await writeSheet(phoneA, 'poster-styles', {
    toggleNames: ['Notes', 'Places', 'Name'],
    photoCounts: [6, 3, 1, 0],
  });
}, 300_000);

test('every style with photos alone', async () => {
  const {phoneA} = await openPreview({data: 'sample'});

  await writeSheet(phoneA, 'poster-styles-bare', {
    toggleNames: ['Stats'],
    photoCounts: [5, 4, 2, 0],
  });
}, 300_000);

test('every style with the longest names and note', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const {connections, moments} = await phoneA.getState();
  const note = 'We walked the whole length of the harbor and talked about nothing much. '
    .repeat(7)
    .slice(0, 500);
  for (const connectionId of Object.keys(connections)) {
    await phoneA.dispatch(
      connectionChanged({connectionId, changes: {nickname: 'Wilhelmina Montgomery-Whitlock'}}),
    );
  }
  await phoneA.dispatch(
    momentSaved({moment: {...moments[MONTH_KEY].at(-1), note, favorite: true}}),
  );

  await writeSheet(phoneA, 'poster-styles-long', {
    toggleNames: ['Notes', 'Places', 'Name'],
    photoCounts: [6, 2],
  });
}, 300_000);
