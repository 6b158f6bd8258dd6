import {randomBytes, randomUUID} from 'node:crypto';
import {createWebDavTarget} from '../../src/backup/webdav/createWebDavTarget';
import {CHUNK_BYTE_COUNT} from '../../src/backup/chunks';
import {
  addPhoto,
  backUp,
  createAppWithHistory,
  createBackupApp,
  deletePhoto,
  linkServer,
  readUserData,
  restore,
} from './backupApp';
import {SYSTEM_CLOCK} from './systemClock';

const sortByName = entries =>
  entries.sort((first, second) => first.name.localeCompare(second.name));

/** The behavior that every BackupTarget has. `createTarget` returns an empty one. */
export const describeTargetContract = createTarget => {
  let target;
  beforeEach(async () => {
    target = await createTarget();
  });

  test('returns the bytes that were put, in directories that did not exist', async () => {
    const bytes = randomBytes(CHUNK_BYTE_COUNT + 28);
    await target.put('a/b/object', bytes);
    expect(bytes.equals(await target.get('a/b/object'))).toBe(true);
  });

  test('replaces an object', async () => {
    await target.put('a/object', Uint8Array.of(1, 2, 3));
    await target.put('a/object', Uint8Array.of(4));
    expect([...(await target.get('a/object'))]).toEqual([4]);
  });

  test('accepts concurrent puts into one new directory', async () => {
    await Promise.all([1, 2, 3].map(number => target.put(`a/b/${number}`, Uint8Array.of(number))));
    expect(await target.listBlobs('a/b/')).toHaveLength(3);
  });

  test('returns null and an empty listing for absent names', async () => {
    expect(await target.get('a/absent')).toBeNull();
    expect(await target.lastModified('a/absent')).toBeNull();
    expect(await target.listBlobs('a/b/')).toEqual([]);
  });

  test('lists direct children with their sizes, without the directory itself', async () => {
    await target.put('a/00000007', new Uint8Array(5));
    await target.put('a/b/object', new Uint8Array(9));
    expect(sortByName(await target.listBlobs('a/'))).toMatchObject([
      {name: '00000007', byteCount: 5, isDirectory: false},
      {name: 'b', isDirectory: true},
    ]);
  });

  test('reports when an object was modified', async () => {
    await target.put('a/object', Uint8Array.of(1));
    expect(await target.lastModified('a/object')).toBeGreaterThan(Date.UTC(2020, 0));
  });

  test('removes an object, and succeeds for an absent one', async () => {
    await target.put('a/object', Uint8Array.of(1));
    await target.removeBlob('a/object');
    await target.removeBlob('a/object');
    expect(await target.get('a/object')).toBeNull();
  });

  test('removes a directory with its content', async () => {
    await target.put('a/b/c/object', Uint8Array.of(1));
    await target.removeBlob('a/b/');
    expect(await target.listBlobs('a/')).toEqual([]);
  });
};

/** Runs the contract, and whole backups, against the server that `startServer` starts. */
export const describeWebDavServer = (title, startServer) =>
  describe(`${title}`, () => {
    let server;
    beforeAll(async () => {
      server = await startServer();
    });
    afterAll(() => server.stop());

    const createTarget = login =>
      createWebDavTarget({
        fetch,
        clock: SYSTEM_CLOCK,
        signal: new AbortController().signal,
        ...server,
        ...login,
      });

    // The space and the umlaut make the server percent-encode every href.
    const createEmptyLogin = async () => {
      const directory = `${encodeURIComponent(`Für mich ${randomUUID()}`)}/`;
      await createTarget().put(`${directory}marker`, Uint8Array.of(0));
      return {...server, url: server.url + directory};
    };

    describeTargetContract(async () => createTarget(await createEmptyLogin()));

    test('checkAccess accepts the login', async () => {
      await expect(createTarget(await createEmptyLogin()).checkAccess()).resolves.toBeUndefined();
    });

    test('checkAccess rejects a wrong password with UNAUTHORIZED', async () => {
      const target = createTarget({password: 'wrong'});
      await expect(target.checkAccess()).rejects.toMatchObject({code: 'UNAUTHORIZED'});
    });

    test('checkAccess rejects an absent directory with NOT_A_DRIVE', async () => {
      const target = createTarget({url: `${server.url}absent/`});
      await expect(target.checkAccess()).rejects.toMatchObject({code: 'NOT_A_DRIVE'});
    });

    test('a fresh install restores an incremental backup', async () => {
      const login = await createEmptyLogin();
      const photoByteCounts = [100, 2.5 * CHUNK_BYTE_COUNT];
      const {app, moment, photos} = await createAppWithHistory({photoByteCounts});
      app.services.fetch = fetch;
      await linkServer(app, login);
      expect(await backUp(app)).toBeNull();
      await deletePhoto(app, moment, photos[0]);
      await addPhoto(app, moment);
      expect(await backUp(app)).toBeNull();

      const freshApp = await createBackupApp({isOnboarded: false, services: {fetch}});
      await linkServer(freshApp, login);
      await restore(freshApp);

      expect(await readUserData(freshApp)).toEqual(await readUserData(app));
    });
  });
