import {badgesEarned} from '../../src/redux/badges/slice';
import {connectionChanged} from '../../src/redux/connections/slice';
import {momentSaved} from '../../src/redux/moments/slice';
import {settingsChanged} from '../../src/redux/settings/slice';
import {captureScreen} from '../browser/harness/captureScreen';
import {openPreview} from '../browser/harness/openPreview';

const MONTH = {monthKey: '2026-09'};

const scrollDown = async (phone, distancePx) => {
  await phone.screen.hover({position: {x: 8, y: 620}});
  await phone.page.mouse.wheel(0, distancePx);
};

test('Memories', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.openTab('Memories');
  await phoneA.getByText(/ago this week/).waitFor();
  await captureScreen(phoneA, 'memories');
  await scrollDown(phoneA, 1300);
  await captureScreen(phoneA, 'memories-scrolled');
});

test('Books and a book', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.openTab('Books');
  await captureScreen(phoneA, 'books');
  await phoneA.getByRole('button', /September\s*2026/).click();
  await captureScreen(phoneA, 'book');
  await scrollDown(phoneA, 1050);
  await captureScreen(phoneA, 'book-scrolled');
  await phoneA.pressButton('Choose cover');
  await captureScreen(phoneA, 'book-cover');
});

test('a book without a photo', async () => {
  const {phoneA, advanceTime} = await openPreview({data: 'paired', distance: 'near'});
  await advanceTime(5 * 60_000);
  await phoneA.openTab('Books');
  await captureScreen(phoneA, 'books-placeholder');
  await phoneA.getByRole('button', /October\s*2026/).click();
  await captureScreen(phoneA, 'book-placeholder');
  await phoneA.pressButton('Choose cover');
  await captureScreen(phoneA, 'book-cover-empty');
  await phoneA.pressButton('Back to the book');
  await phoneA.pressButton('Make poster');
  await captureScreen(phoneA, 'poster-editor-locked');
  await phoneA.navigate('Badges');
  await captureScreen(phoneA, 'badges-locked');
  await phoneA.navigate('YearReview', {year: '2026'});
  await captureScreen(phoneA, 'year-review-first-day');
});

test('the poster editor', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.navigate('PosterEditor', MONTH);
  await captureScreen(phoneA, 'poster-editor');
  await phoneA.getByRole('checkbox', 'Notes').click();
  await scrollDown(phoneA, 400);
  await captureScreen(phoneA, 'poster-editor-scrolled');
  await phoneA.pressButton('Choose note');
  await captureScreen(phoneA, 'poster-note-picker');
  await phoneA.pressButton('Close');
  await phoneA.setPermission('gallery', 'blocked');
  await phoneA.pressButton('Save');
  await captureScreen(phoneA, 'poster-gallery-refused');
});

test('the year in review and Badges', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  await phoneA.navigate('YearReview', {year: '2026'});
  await captureScreen(phoneA, 'year-review');
  await scrollDown(phoneA, 1050);
  await captureScreen(phoneA, 'year-review-scrolled');
  await phoneA.getByRole('button', /Little Owl Coffee/).click();
  await captureScreen(phoneA, 'year-review-moment-choice');
  await phoneA.pressButton('Close');
  await phoneA.navigate('Badges');
  await captureScreen(phoneA, 'badges');
});

test('a new badge', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const [connectionId] = Object.keys((await phoneA.getState()).connections);
  await phoneA.navigate('Person', {connectionId});
  await phoneA.getByText('See all').scrollIntoViewIfNeeded();
  await phoneA.dispatch(
    badgesEarned([{id: 'firstPoster', connectionId: null, earnedAt: 0, isNew: true}]),
  );
  await phoneA.getByText('New badge').waitFor();
  await captureScreen(phoneA, 'badge-celebration');
});

test('the empty states', async () => {
  const {phoneA} = await openPreview({data: 'onboarded'});
  await phoneA.openTab('Memories');
  await captureScreen(phoneA, 'memories-empty');
  await phoneA.openTab('Books');
  await captureScreen(phoneA, 'books-empty');
  await phoneA.navigate('Badges');
  await captureScreen(phoneA, 'badges-empty');
  await phoneA.navigate('Book', MONTH);
  await captureScreen(phoneA, 'book-missing');
});

test('the largest text with the longest name and note', async () => {
  const {phoneA} = await openPreview({data: 'sample'});
  const {connections, moments} = await phoneA.getState();
  for (const connectionId of Object.keys(connections)) {
    const changes = {nickname: 'Wilhelmina Montgomery-Whitlock'};
    await phoneA.dispatch(connectionChanged({connectionId, changes}));
  }
  const note = 'We walked the whole length of the harbor and back. '.repeat(10).slice(0, 500);
  await phoneA.dispatch(momentSaved({moment: {...moments['2026-10'].at(-1), note}}));
  await phoneA.dispatch(settingsChanged({textScale: 2}));

  for (const [routeName, params] of [
    ['Memories'],
    ['Books'],
    ['Book', MONTH],
    ['PosterEditor', MONTH],
    ['YearReview', {year: '2026'}],
    ['Badges'],
  ]) {
    await phoneA.navigate(routeName, params);
    await captureScreen(phoneA, `large-text-${routeName}`);
  }
});
