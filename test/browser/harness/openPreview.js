import {openPage} from './chromium';
import {createPhoneDriver} from './createPhoneDriver';

// A Tuesday afternoon. A fixed start keeps the sample history the same on every run.
const DEFAULT_START_TIME = '2026-10-20T14:00:00Z';

/**
 * Opens the preview with empty storage. See docs/preview.md for the options and the result.
 * The page closes after the test, which fails if the console had an error.
 */
export const openPreview = async ({
  data,
  distance = data ? 'outOfRange' : 'near',
  startTime = DEFAULT_START_TIME,
  osA = 'android',
  osB = 'android',
  timezoneId = 'UTC',
  locale = 'en-US',
} = {}) => {
  const page = await openPage({timezoneId, locale});

  const waitForApps = () =>
    page.evaluate(async () => {
      await Promise.all(Object.values(window.preview.phones).map(phone => phone.waitForApp()));
    });
  const setDistance = value => page.evaluate(next => window.preview.setDistance(next), value);

  await page.goto(`${process.env.PREVIEW_URL}/?${new URLSearchParams({startTime, osA, osB})}`);
  await waitForApps();
  await setDistance(distance);
  if (data) {
    await page.evaluate(kind => window.preview.loadData(kind), data);
  }

  return {
    page,
    phoneA: createPhoneDriver(page, 'A'),
    phoneB: createPhoneDriver(page, 'B'),
    setDistance,
    advanceTime: durationMs => page.evaluate(ms => window.preview.advanceTime(ms), durationMs),
    reload: async () => {
      await page.reload();
      await waitForApps();
    },
  };
};
