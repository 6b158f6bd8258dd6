import {openPreview} from './harness/openPreview';

const MAX_MOUNTED_CARD_COUNT = 60;
// Half of the moments at 80 px each, since a group shares one card.
const MIN_HISTORY_HEIGHT_PX = 400_000;

const getList = phone => phone.frame.getByTestId('timeline-list');

/** Waits until the top of `locator` is within the first rows of the list. */
const waitUntilAtTop = async (phone, locator) => {
  const listTop = await getList(phone).evaluate(list => list.getBoundingClientRect().top);
  await phone
    .getFrame()
    .waitForFunction(
      ([element, top]) => Math.abs(element.getBoundingClientRect().top - top) < 30,
      [await locator.elementHandle(), listTop],
    );
};

const openCalendarMonth = async (phone, yearCount, monthName) => {
  await phone.getByRole('button', /choose a month/).click();
  for (let index = 0; index < yearCount; index += 1) {
    await phone.pressButton('Previous year');
  }
  await phone.getByRole('radio', monthName).click();
};

test('finds a note as the user types, marks the match and opens the moment', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.pressButton('Search');

  await phoneA.getByRole('textbox').pressSequentially('PÍZZA');
  await phoneA.getByRole('checkbox', 'Favorites').click();
  const match = phoneA.frame.getByTestId('search-match').filter({hasText: 'Pizza'}).first();
  await match.click();

  expect(await phoneA.getByRole('textbox', {name: 'Note', exact: true}).inputValue()).toMatch(
    /pizza/i,
  );
  expect(await phoneA.getByRole('checkbox', {name: 'Favorite', exact: true}).isChecked()).toBe(
    true,
  );
});

test('jumps to a month and then to a day from the calendar', async () => {
  const {phoneA} = await openPreview({data: 'sample'});

  await phoneA.pressButton('Calendar');
  await openCalendarMonth(phoneA, 1, 'Mar');
  await phoneA.pressButton('Go to March 2025');
  await waitUntilAtTop(phoneA, phoneA.getByRole('heading', 'March 2025'));

  await phoneA.pressButton('Calendar');
  await phoneA.getByRole('button', /October 14/).click();
  await waitUntilAtTop(phoneA, phoneA.getByRole('button', /Maya, Jonas and 2 others/).first());
});

test('leads from a group card to each person’s moment', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.pressButton('Calendar');
  await phoneA.getByRole('button', /October 14/).click();

  await phoneA.getByText('Maya, Jonas and 2 others', {exact: true}).click();
  await phoneA.getByRole('button', /^Priya/).click();

  await phoneA.getByRole('heading', /with Priya$/).waitFor();
  expect(await phoneA.getByRole('button', /^Moment with/).count()).toBe(3);
});

test('adds a missed moment, moves it to another month and keeps it after a reload', async () => {
  const {phoneA, reload} = await openPreview({data: 'paired'});
  await phoneA.pressButton('Add a missed moment');
  await phoneA.getByRole('button', /^Start time/).click();
  await phoneA.getByRole('radio', 'AM').click();
  await phoneA.getByRole('radio', {name: '11', exact: true}).click();
  await phoneA.getByRole('radio', ':30').click();
  await phoneA.pressButton('Save');
  await phoneA.getByText('Tue, Oct 20, 2026 · 11:30 AM – 2:00 PM').waitFor();

  await phoneA.pressButton('Edit times');
  await phoneA.getByRole('button', /^Start date/).click();
  await phoneA.pressButton('Previous month');
  await phoneA.getByRole('button', /September 12/).click();
  await phoneA.pressButton('Save');
  await phoneA.getByText('Sat, Sep 12, 2026 · 11:30 AM – 2:00 PM').waitFor();
  await reload();

  await phoneA.getByRole('heading', 'September 2026').waitFor();
  await phoneA.getByRole('button', /2 h 30 min.*Added by you/).waitFor();
  expect(Object.keys((await phoneA.getState()).moments)).toEqual(['2026-09']);
});

test('keeps the scroll position while a moment is opened and edited', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.pressButton('Calendar');
  await phoneA.getByRole('button', /October 13/).click();
  const card = phoneA.getByRole('button', /^Maya 2 h 42 min/);
  await waitUntilAtTop(phoneA, card);

  await card.click();
  await phoneA.getByRole('checkbox', 'Favorite').click();
  await phoneA.pressButton('Back');

  await waitUntilAtTop(phoneA, card);
  expect(await card.getByRole('img', {name: 'Favorite'}).count()).toBe(1);
});

test('keeps a bounded number of cards mounted while scrolling through 10,000 moments', async () => {
  const {phoneA} = await openPreview({data: 'large'});

  const {maxCardCount, scrollHeight} = await getList(phoneA).evaluate(async list => {
    const SCROLL_STEP_PX = 10_000;
    const END_FRAME_COUNT = 30;
    const cardCounts = [];
    let idleFrameCount = 0;
    while (idleFrameCount < END_FRAME_COUNT) {
      const previousOffset = list.scrollTop;
      list.scrollTop += SCROLL_STEP_PX;
      await new Promise(requestAnimationFrame);
      idleFrameCount = list.scrollTop === previousOffset ? idleFrameCount + 1 : 0;
      cardCounts.push(list.querySelectorAll('button').length);
    }
    return {maxCardCount: Math.max(...cardCounts), scrollHeight: list.scrollHeight};
  });

  expect(scrollHeight).toBeGreaterThan(MIN_HISTORY_HEIGHT_PX);
  expect(maxCardCount).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});
