// FUZZ_RUN_COUNT and FUZZ_SEED select a longer or a different run.
import fc from 'fast-check';
import {parseDriveAddress} from '../../src/backup/webdav/address';
import {parseMultistatus} from '../../src/backup/webdav/parseMultistatus';
import {CodedError} from '../../src/domain/CodedError';
import {createAppWithHistory, createBackupApp, readUserData, restore, saveFile} from './backupApp';
import {craftBackupFile} from './craftBackup';

const PARAMETERS = {
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300),
  seed: Number(process.env.FUZZ_SEED ?? 1),
};

/** Resolves to the result of `parse`, or to null after a CodedError. Any other error rejects. */
const parseOrRefuse = async parse => {
  try {
    return await parse();
  } catch (error) {
    if (error instanceof CodedError) {
      return null;
    }
    throw error;
  }
};

const splices = fc.array(
  fc.record({
    position: fc.nat(),
    deleteCount: fc.nat(8),
    insertedBytes: fc.uint8Array({maxLength: 8}),
  }),
  {minLength: 1, maxLength: 3},
);

const applySplices = (bytes, edits) =>
  edits.reduce((result, {position, deleteCount, insertedBytes}) => {
    const offset = position % result.length;
    const parts = [
      result.subarray(0, offset),
      insertedBytes,
      result.subarray(offset + deleteCount),
    ];
    return Buffer.concat(parts);
  }, bytes);

const listSlots = value =>
  Object.entries(value).flatMap(([key, child]) => [
    {parent: value, key},
    ...(child && typeof child === 'object' ? listSlots(child) : []),
  ]);

test('a mutated file restores exactly, or is refused with a code', async () => {
  const {app} = await createAppWithHistory();
  const originalBytes = await saveFile(app);
  const originalData = await readUserData(app);
  await fc.assert(
    fc.asyncProperty(splices, async edits => {
      const freshApp = await createBackupApp({isOnboarded: false});
      const emptyData = await readUserData(freshApp);
      const fileBytes = applySplices(originalBytes, edits);
      const isRestored = await parseOrRefuse(() => restore(freshApp, {fileBytes}));
      expect(await readUserData(freshApp)).toEqual(isRestored ? originalData : emptyData);
    }),
    PARAMETERS,
  );
});

test('authentic content with any value replaced is refused, or gives an app that relaunches', async () => {
  const {app} = await createAppWithHistory();
  const replacements = fc.oneof(fc.jsonValue({maxDepth: 2}), fc.constantFrom('../x', '__proto__'));
  await fc.assert(
    fc.asyncProperty(fc.nat(), replacements, async (slotNumber, replacement) => {
      const changeContent = content => {
        // The encoder needs `state.moments` in order to split it into shards.
        const slots = listSlots(content).filter(
          ({parent, key}) => ![content.state, content.state.moments].includes(parent[key]),
        );
        const {parent, key} = slots[slotNumber % slots.length];
        parent[key] = replacement;
      };
      const freshApp = await createBackupApp({isOnboarded: false});
      const fileBytes = craftBackupFile(app, {changeContent});
      await parseOrRefuse(() => restore(freshApp, {fileBytes, confirmPartialRestore: () => true}));
      await freshApp.launchApp();
      expect(freshApp.getState().session.loadStatus).toBe('ready');
      expect(freshApp.fakes.reportedErrors).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('a mutated PROPFIND response is parsed, or refused with a code', async () => {
  const response = Buffer.from(
    '<d:multistatus xmlns:d="DAV:"><d:response><d:href>/a/b%20c</d:href><d:propstat><d:prop>' +
      '<d:resourcetype><d:collection/></d:resourcetype><d:getcontentlength>5</d:getcontentlength>' +
      '</d:prop></d:propstat></d:response></d:multistatus>',
  );
  await fc.assert(
    fc.asyncProperty(splices, async edits => {
      const xml = applySplices(response, edits).toString();
      const entries = await parseOrRefuse(() => parseMultistatus(xml));
      expect(entries === null || Array.isArray(entries)).toBe(true);
    }),
    PARAMETERS,
  );
});

test('any typed address is refused with a code, or becomes a stable https URL', async () => {
  const suffixes = fc.oneof(fc.string({unit: 'binary'}), fc.string());
  const prefixes = fc.constantFrom('', 'https://', 'cloud.test', 'cloud.test/');
  await fc.assert(
    fc.asyncProperty(prefixes, suffixes, async (prefix, suffix) => {
      const url = await parseOrRefuse(() => parseDriveAddress(prefix + suffix));
      if (url !== null) {
        expect(url).toMatch(/^https:\/\/[!-~]+\/$/);
        expect(parseDriveAddress(url)).toBe(url);
      }
    }),
    PARAMETERS,
  );
});
