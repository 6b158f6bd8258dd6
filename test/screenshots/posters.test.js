// Writes contact sheets of exported posters: one column for each style, one row for each variant.
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {PNG} from 'pngjs';
import {connectionChanged} from '../../src/redux/connections/slice';
import {momentSaved} from '../../src/redux/moments/slice';
import {openPreview} from '../browser/harness/openPreview';
import {savePoster} from '../browser/savePoster';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const STYLE_NAMES = ['Classic', 'Cover', 'Scrapbook', 'Midnight', 'Calendar'];
const MONTH_KEY = '2026-09';
const REDUCTION = 3;
const GAP_PX = 12;

// The sheets only serve the eye, so `npm run test:browser` leaves them out.
const testSheet = globalThis.SAVES_SCREENSHOTS ? test : test.skip;

const reduceImage = image => {
  const reduced = new PNG({width: image.width / REDUCTION, height: image.height / REDUCTION});
  const sums = new Uint16Array(reduced.data.length);
  for (let y = 0; y < image.height; y += 1) {
    const rowOffset = Math.floor(y / REDUCTION) * reduced.width * 4;
    for (let index = 0; index < image.width * 4; index += 1) {
      const reducedIndex = rowOffset + Math.floor(index / 4 / REDUCTION) * 4 + (index % 4);
      sums[reducedIndex] += image.data[y * image.width * 4 + index];
    }
  }
  reduced.data.set(sums.map(sum => sum / REDUCTION ** 2));
  return reduced;
};

const writeSheet = async (name, rows) => {
  const {width, height} = rows[0][0];
  const getOffset = (index, size) => GAP_PX + index * (size + GAP_PX);
  const sheet = new PNG({
    width: getOffset(STYLE_NAMES.length, width),
    height: getOffset(rows.length, height),
  });
  sheet.data.fill(Buffer.from([220, 214, 208, 255]));
  rows.forEach((images, rowIndex) =>
    images.forEach((image, index) =>
      image.bitblt(
        sheet,
        0,
        0,
        width,
        height,
        getOffset(index, width),
        getOffset(rowIndex, height),
      ),
    ),
  );
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), PNG.sync.write(sheet));
};

const exportEachStyle = async phone => {
  const images = [];
  for (const name of STYLE_NAMES) {
    await phone.getByRole('radio', name).click();
    images.push(reduceImage(await savePoster(phone)));
  }
  return images;
};

/** Opens the editor, presses `toggleNames`, and returns a function that sets the photo count. */
const openEditor = async (phone, toggleNames) => {
  await phone.navigate('PosterEditor', {monthKey: MONTH_KEY});
  await phone.getByText(/unlock at/).waitFor({state: 'hidden'});
  for (const name of toggleNames) {
    await phone.getByRole('checkbox', name).click();
  }
  const chosenPhotos = phone.getByRole('checkbox', /on the poster/);
  return async photoCount => {
    while (!(await phone.getByText(`Photos · ${photoCount} of 6`).isVisible())) {
      await chosenPhotos.last().click();
    }
  };
};

const exportRows = async (phone, toggleNames, photoCounts) => {
  const setPhotoCount = await openEditor(phone, toggleNames);
  const rows = [];
  for (const photoCount of photoCounts) {
    await setPhotoCount(photoCount);
    rows.unshift(await exportEachStyle(phone));
  }
  return rows;
};

testSheet(
  'every style with 0, 1, 3 and 6 photos',
  async () => {
    const {phoneA} = await openPreview({data: 'sample'});

    await writeSheet(
      'poster-styles',
      await exportRows(phoneA, ['Notes', 'Places', 'Name'], [6, 3, 1, 0]),
    );
  },
  300_000,
);

testSheet(
  'every style with photos alone',
  async () => {
    const {phoneA} = await openPreview({data: 'sample'});

    await writeSheet('poster-styles-bare', await exportRows(phoneA, ['Stats'], [5, 4, 2, 0]));
  },
  300_000,
);

testSheet(
  'every style with the longest names and note',
  async () => {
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

    await writeSheet(
      'poster-styles-long',
      await exportRows(phoneA, ['Notes', 'Places', 'Name'], [6, 3, 0]),
    );
  },
  300_000,
);
