import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import axe from 'axe-core';
import {recordProblems} from './chromium';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../build/screenshots');
const DEFAULT_SIZE = '390x844';
const SMALL_SIZE = '320x568';
const SQUARE_CORNERS = '.phone, .screen {border-radius: 0 !important}';

/** Resolves when the DOM has been unchanged for a moment, or has kept animating for a second. */
const waitForStableDocument = () =>
  new Promise(resolve => {
    const QUIET_MS = 200;
    const TIMEOUT_MS = 1200;
    const startMs = performance.now();
    let changedAtMs = startMs;
    const observer = new MutationObserver(() => (changedAtMs = performance.now()));
    observer.observe(document, {subtree: true, childList: true, attributes: true});
    const checkStability = () => {
      const nowMs = performance.now();
      if (nowMs - changedAtMs > QUIET_MS || nowMs - startMs > TIMEOUT_MS) {
        observer.disconnect();
        resolve();
      } else {
        requestAnimationFrame(checkStability);
      }
    };
    requestAnimationFrame(checkStability);
  });

const applyVariant = async (phone, {screenSize, isDark}) => {
  await phone.page.evaluate(size => window.preview.setState({screenSize: size}), screenSize);
  await phone.updateSettings({isDark});
  await phone.getFrame().evaluate(waitForStableDocument);
};

// react-native-actions-sheet passes no label to its Modal. Only the web build gives a Modal a name.
const isUnnamedSheetModal = (ruleId, html) =>
  ruleId === 'aria-dialog-name' && html.includes('data-testid="bottom-sheet"');

const listViolations = async (frame, label) => {
  if (!(await frame.evaluate(() => 'axe' in window))) {
    await frame.evaluate(axe.source);
  }
  const violations = await frame.evaluate(
    async () => (await window.axe.run({resultTypes: ['violations']})).violations,
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes
        .filter(({html}) => !isUnnamedSheetModal(id, html))
        .map(
          ({html, failureSummary}) =>
            `${label}: ${id}: ${failureSummary}\n${html.replace(/ class="[^"]*"/g, '')}`,
        ),
    );
};

/** Runs in the page. Takes PNG images as base64, and returns them side by side as one. */
const joinImages = async sources => {
  const GAP_PX = 16;
  const images = await Promise.all(
    sources.map(async source =>
      createImageBitmap(await (await fetch(`data:image/png;base64,${source}`)).blob()),
    ),
  );
  const canvas = document.createElement('canvas');
  canvas.width = images.reduce((sum, image) => sum + image.width + GAP_PX, -GAP_PX);
  canvas.height = images[0].height;
  const context = canvas.getContext('2d');
  context.fillStyle = '#ccc';
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (const image of images) {
    context.drawImage(image, 0, 0);
    context.translate(image.width + GAP_PX, 0);
  }
  return canvas.toDataURL().split(',')[1];
};

/**
 * Fails the test, at its end, on serious or critical axe-core violations in light or dark.
 * Under `npm run screenshots` it also saves both schemes at both sizes, and `<name>.png` with the
 * four side by side.
 */
export const captureScreen = async (phone, name) => {
  const savesImages = globalThis.SAVES_SCREENSHOTS;
  const initialVariant = await phone.evaluate(({getState}) => ({
    screenSize: window.preview.getState().screenSize,
    isDark: getState().isDark,
  }));
  const images = [];

  await phone.page.mouse.move(0, 0);
  for (const screenSize of savesImages ? [DEFAULT_SIZE, SMALL_SIZE] : [DEFAULT_SIZE]) {
    for (const scheme of ['light', 'dark']) {
      const label = `${name}-${scheme}-${screenSize}`;
      await applyVariant(phone, {screenSize, isDark: scheme === 'dark'});
      if (savesImages) {
        const imagePath = path.join(OUTPUT_DIRECTORY, 'single', `${label}.png`);
        images.push(await phone.screen.screenshot({path: imagePath, style: SQUARE_CORNERS}));
      }
      if (screenSize === DEFAULT_SIZE) {
        recordProblems(await listViolations(phone.getFrame(), label));
      }
    }
  }
  await applyVariant(phone, initialVariant);

  if (savesImages) {
    const sources = images.map(image => image.toString('base64'));
    const sheet = await phone.page.evaluate(joinImages, sources);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), sheet, 'base64');
  }
};
