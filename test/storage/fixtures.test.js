// Each fixture is the stored data of one released format version. Never regenerate or remove one.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {FORMAT_VERSION} from '../../src/storage/migrations';
import {listMediaRows, listSecretNames} from '../../src/storage/references';
import {createTestApp} from '../factories/createTestApp';
import {createFakeFileStore} from '../fakes/createFakeFileStore';
import {createFakeKeyValueStore} from '../fakes/createFakeKeyValueStore';
import {createFakeSecretStore} from '../fakes/createFakeSecretStore';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/storage');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);

const launchWithFixture = async ({storedAt, keyValueEntries, secrets, base64Files}) => {
  const fileStore = createFakeFileStore();
  for (const [relativePath, text] of Object.entries(base64Files)) {
    const filePath = `${fileStore.documentDirectory}/${relativePath}`;
    await fileStore.makeDirectory(path.dirname(filePath));
    await fileStore.writeBytes(filePath, Buffer.from(text, 'base64'));
  }
  return createTestApp({
    startTimeMs: storedAt,
    isOnboarded: false,
    services: {
      fileStore,
      keyValueStore: createFakeKeyValueStore(new Map(Object.entries(keyValueEntries))),
      secretStore: createFakeSecretStore(new Map(Object.entries(secrets))),
    },
  });
};

test('has a fixture for every format version', () => {
  expect(FIXTURE_NAMES).toEqual(
    Array.from({length: FORMAT_VERSION}, (_, index) => `version${index + 1}.json`),
  );
});

describe.each(FIXTURE_NAMES)('%s', fixtureName => {
  const fixture = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName), 'utf8'));
  let app;

  beforeEach(async () => {
    app = await launchWithFixture(fixture);
  });

  test('loads every record', () => {
    expect(app.getState()).toMatchObject(fixture.expectedState);
  });

  test('loads every secret', () => {
    const secrets = listSecretNames(app.getState()).map(app.services.storage.getSecret);
    expect(secrets.sort()).toEqual(Object.values(fixture.secrets).sort());
  });

  test('finds the file of every media row', () => {
    const files = listMediaRows(app.getState()).map(({fileName}) =>
      app.fakes.fileStore.files.get(app.services.storage.getMediaPath(fileName)),
    );
    expect(files.map(bytes => Buffer.from(bytes).toString('base64')).sort()).toEqual(
      Object.values(fixture.base64Files).sort(),
    );
  });
});
