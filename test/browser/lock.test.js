import {MINUTE_MS} from '../../src/domain/time';
import {openPreview} from './harness/openPreview';

const LOCK_SCREEN_TREE = `- dialog "App lock":
  - heading "Nearkeep is locked" [level=1]
  - text: Your moments are for your eyes only.
  - button "Unlock"`;

const openProtectedApp = async (options = {data: 'paired'}) => {
  const preview = await openPreview(options);
  const phone = preview.phoneA;
  await phone.openTab('Settings');
  await phone.getByRole('switch', 'App lock').click();
  await phone.answerSystemDialog('Use fingerprint');
  await phone.getByRole('switch', {name: 'App lock', checked: true}).waitFor();
  return {...preview, phone};
};

const leaveAndReturn = async phone => {
  await phone.moveAppToBackground();
  await phone.openApp();
};

const expectOnlyLockScreen = async phone => {
  await phone.answerSystemDialog('Cancel');
  await phone.getByRole('progressbar').waitFor({state: 'detached'});
  expect(await phone.frame.locator('body').ariaSnapshot()).toBe(LOCK_SCREEN_TREE);
};

const unlock = async phone => {
  await phone.pressButton('Unlock');
  await phone.answerSystemDialog('Use fingerprint');
};

test('a locked app shows nothing, and returns to an unsaved name in a dialog', async () => {
  const {phone} = await openProtectedApp();
  await phone.getByRole('button', /The name your people see/).click();
  await phone.getByRole('textbox').fill('Samantha');
  await leaveAndReturn(phone);
  await expectOnlyLockScreen(phone);

  await unlock(phone);
  expect(await phone.getByRole('textbox').inputValue()).toBe('Samantha');
});

test('the lock screen has the same pixels over an open screen as at a cold start', async () => {
  const {phone} = await openProtectedApp();
  const capturePixels = async () => {
    await expectOnlyLockScreen(phone);
    const box = await phone.screen.boundingBox();
    // Leaves out the preview's clock and rounded corners, and the button's focus ring.
    return phone.page.screenshot({clip: {...box, y: box.y + 50, height: box.height - 180}});
  };
  await leaveAndReturn(phone);
  const pixelsOverSettings = await capturePixels();
  await phone.killProcess();
  await phone.openApp();
  expect((await capturePixels()).equals(pixelsOverSettings)).toBe(true);
});

test('a keyboard cannot reach the screens behind the lock', async () => {
  const {phone, page} = await openProtectedApp();
  await leaveAndReturn(phone);
  await expectOnlyLockScreen(phone);
  await phone.getByRole('button', 'Unlock').focus();
  await page.keyboard.press('Shift+Tab');
  expect(await phone.frame.locator(':focus').innerText()).toContain('Unlock');
});

test('Timeline keeps its scroll position through the lock', async () => {
  const {phone} = await openProtectedApp({data: 'sample'});
  await phone.openTab('Timeline');
  const card = await phone
    .getByRole('button', /Maya.*min/)
    .nth(2)
    .elementHandle();
  await card.evaluate(element => element.scrollIntoView({block: 'start'}));
  const getCardTop = async () => (await card.boundingBox()).y;
  const expectedTop = await getCardTop();

  await leaveAndReturn(phone);
  await expectOnlyLockScreen(phone);
  await unlock(phone);
  expect(await getCardTop()).toBe(expectedTop);
});

test('no name or photo stays in the document while locked', async () => {
  const {phone} = await openProtectedApp({data: 'sample'});
  for (const tabName of ['Timeline', 'Memories', 'People', 'Books']) {
    await phone.openTab(tabName);
  }
  await phone
    .getByRole('button', /September/)
    .first()
    .click();
  await phone.pressButton('Make poster');
  await phone.getByRole('group', 'Poster preview').waitFor();
  await leaveAndReturn(phone);
  await expectOnlyLockScreen(phone);

  expect(await phone.frame.locator('body').textContent()).not.toMatch(/Maya|Sam|September|\d/);
  expect(await phone.frame.locator('img').count()).toBe(0);
});

test('no content enters the document during a cold start', async () => {
  const {phone, page} = await openProtectedApp();
  await page.addInitScript(() => {
    window.renderedTexts = [];
    new MutationObserver(() => window.renderedTexts.push(document.body?.textContent)).observe(
      document,
      {subtree: true, childList: true},
    );
  });
  await phone.killProcess();
  await phone.openApp();
  await expectOnlyLockScreen(phone);

  const renderedText = await phone.getFrame().evaluate(() => window.renderedTexts.join());
  expect(renderedText).toContain('Nearkeep is locked');
  expect(renderedText).not.toMatch(/Maya|Sam|Timeline/);
});

test('a moment is recorded while locked, and its nameless notification opens after unlocking', async () => {
  const {phone, setDistance, advanceTime} = await openProtectedApp();
  await phone.moveAppToBackground();
  await setDistance('near');
  await advanceTime(5 * MINUTE_MS);
  expect(JSON.stringify(await phone.listNotifications())).not.toContain('Maya');

  await phone.pressNotification('A new moment');
  await expectOnlyLockScreen(phone);
  await unlock(phone);
  await phone.getByLabel('Note', {exact: true}).waitFor();
});

test('a picker locks the app only after a long absence', async () => {
  const {phone, advanceTime} = await openProtectedApp();
  await phone.pressButton('Export');
  await phone.pressButton('Export without encryption');
  await phone.pressButton('Save ZIP file');
  await phone.answerSystemDialog('Cancel');

  await phone.pressButton('Save ZIP file');
  await phone.systemDialog.waitFor();
  await advanceTime(3 * MINUTE_MS);
  await phone.answerSystemDialog('Save');
  await expectOnlyLockScreen(phone);
  await unlock(phone);
  await phone.getByText('Export saved').waitFor();
});

test('removing the passcode lets the owner in', async () => {
  const {phone} = await openProtectedApp();
  await phone.moveAppToBackground();
  await phone.updateSettings({hasPasscode: false});
  await phone.openApp();
  await phone.getByText(/App lock is paused/).waitFor();
  await phone.getByRole('switch', 'App lock').click();
  await phone.getByRole('switch', {name: 'App lock', checked: false}).waitFor();
});

test('an inactive iPhone shows the cover, and needs no unlock afterwards', async () => {
  const {phone} = await openProtectedApp({data: 'paired', osA: 'ios'});
  const cover = phone.getByRole('img', 'Nearkeep');
  await phone.evaluate(({system}) => system.setAppState('inactive'));
  expect(await cover.boundingBox()).toEqual(await phone.frame.locator('body').boundingBox());

  await phone.evaluate(({system}) => system.setAppState('active'));
  await phone.pressButton('Appearance');
  expect(await cover.count()).toBe(0);
});
