import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const ACTION_TIMEOUT_MS = 20_000;

const problems = [];
let browser = null;

const findChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
  }
  return executablePath;
};

/** Opens a page with empty storage, and records its console errors. */
export const openPage = async ({timezoneId, locale}) => {
  browser ??= await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage({
    viewport: {width: 1400, height: 1000},
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    reducedMotion: 'reduce',
    timezoneId,
    locale,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => problems.push(error.stack));
  page.on('console', message => message.type() === 'error' && problems.push(message.text()));
  return page;
};

export const recordProblems = messages => problems.push(...messages);

/** Closes every page, and returns the console errors and recorded problems since the previous call. */
export const closePages = async () => {
  await Promise.all(browser?.contexts().map(context => context.close()) ?? []);
  return problems.splice(0);
};

export const closeBrowser = async () => browser?.close();
