import {readFile} from 'node:fs/promises';
import {routeRequested} from '../../../src/redux/session/slice';

/** Drives one phone of the preview. docs/preview.md lists the members. */
export const createPhoneDriver = (page, id) => {
  const frame = page.frameLocator(`iframe[name="${id}"]`);
  const screen = page.getByRole('region', {name: `Phone ${id}`, exact: true}).locator('.screen');
  const controls = page.getByRole('region', {name: `Phone ${id} controls`});
  const systemDialog = screen.getByRole('dialog');

  /** Runs `callback(phone, argument)` in the page, with the object of dev/panel/createPhone.js. */
  const evaluate = async (callback, argument) => {
    const handle = await page.evaluateHandle(phoneId => window.preview.phones[phoneId], id);
    return handle.evaluate(callback, argument);
  };

  const setAppMode = appMode => evaluate((phone, mode) => phone.setAppMode(mode), appMode);

  const dispatch = action =>
    evaluate(async (phone, value) => {
      (await phone.waitForApp()).store.dispatch(value);
    }, action);

  const getByRole = (role, name) =>
    frame.getByRole(role, typeof name === 'string' || name instanceof RegExp ? {name} : name);

  return {
    page,
    frame,
    screen,
    controls,
    systemDialog,
    evaluate,
    dispatch,
    getByRole,
    getFrame: () => page.frame({name: id}),
    getByText: (text, options) => frame.getByText(text, options).filter({visible: true}),
    getByLabel: (text, options) => frame.getByLabel(text, options).filter({visible: true}),

    pressButton: name => getByRole('button', {name, exact: true}).click(),
    openTab: name => getByRole('tab', name).click(),
    navigate: (name, params) => dispatch(routeRequested({name, params})),
    getState: () =>
      evaluate(async phone => JSON.stringify((await phone.waitForApp()).store.getState())).then(
        JSON.parse,
      ),

    openApp: () => setAppMode('open'),
    moveAppToBackground: () => setAppMode('background'),
    closeApp: () => setAppMode('closed'),
    killProcess: () => setAppMode('killed'),
    updateSettings: changes => evaluate((phone, value) => phone.setState(value), changes),
    setPermission: (name, status) =>
      evaluate((phone, values) => phone.setPermission(...values), [name, status]),

    listNotifications: () => evaluate(phone => phone.getState().notifications),
    pressNotification: name => controls.getByRole('list').getByRole('button', {name}).click(),

    scanOtherPhone: () => getByRole('button', 'Scan the other phone').press('Enter'),
    scanText: text =>
      frame
        .locator('.scanner')
        .evaluate((_, detail) => window.dispatchEvent(new CustomEvent('scan', {detail})), text),

    answerSystemDialog: name => systemDialog.getByRole('button', {name, exact: true}).click(),
    chooseFiles: files => systemDialog.getByLabel('File').setInputFiles(files),
    choosePhotos: async sceneNames => {
      for (const name of sceneNames) {
        await systemDialog.getByRole('button', {name, exact: true}).click();
      }
      await systemDialog.getByRole('button', {name: /^Use /}).click();
    },

    listOutputs: () => evaluate(phone => phone.getState().outputs),
    downloadLastFile: async () => {
      const downloadEvent = page.waitForEvent('download');
      await controls.getByRole('link').last().click();
      return readFile(await (await downloadEvent).path());
    },
  };
};
