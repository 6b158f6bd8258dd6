import {closeBrowser, closePages} from './chromium';

afterEach(async () => {
  const problems = await closePages();
  expect(problems).toEqual([]);
});

afterAll(closeBrowser);
