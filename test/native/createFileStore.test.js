import nodeFs from 'node:fs';
import {createTestFileStore} from './doubles/createTestFileStore';
import {CachesDirectoryPath, DocumentDirectoryPath, disk} from './doubles/fileSystem';
import {ANDROID, IOS} from './doubles/platforms';

const PATH = `${DocumentDirectoryPath}/file`;
const OTHER_PATH = `${DocumentDirectoryPath}/other`;
const BYTES = Uint8Array.of(0, 1, 128, 255);

describe.each([ANDROID, IOS])('on $os', platform => {
  let fileStore;

  beforeEach(async () => {
    ({fileStore} = createTestFileStore(platform));
    await fileStore.writeBytes(PATH, BYTES);
  });

  test('reads written and appended bytes', async () => {
    await fileStore.appendBytes(PATH, BYTES.subarray(2));
    expect(await fileStore.readBytes(PATH)).toEqual(Uint8Array.of(0, 1, 128, 255, 128, 255));
  });

  test.each([
    ['inside the file', {offset: 1, byteCount: 2}, [1, 128]],
    ['that crosses the end', {offset: 3, byteCount: 9}, [255]],
    ['at the end', {offset: 4, byteCount: 9}, []],
    ['of length 0', {offset: 0, byteCount: 0}, []],
  ])('reads a range %s', async (_, range, expectedBytes) => {
    expect([...(await fileStore.readBytes(PATH, range))]).toEqual(expectedBytes);
  });

  test('reads a range above 2 GiB and leaves no temporary file', async () => {
    const offset = 2 ** 31 + 10;
    // The file is sparse, so it takes no space.
    nodeFs.truncateSync(PATH, offset);
    nodeFs.appendFileSync(PATH, BYTES);
    expect(await fileStore.readBytes(PATH, {offset, byteCount: 4})).toEqual(BYTES);
    expect(nodeFs.readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  test('move replaces the destination', async () => {
    await fileStore.writeBytes(OTHER_PATH, Uint8Array.of(7));
    await fileStore.move(PATH, OTHER_PATH);
    expect(await fileStore.readBytes(OTHER_PATH)).toEqual(BYTES);
  });

  test('move keeps the destination if the source is absent', async () => {
    await expect(fileStore.move(OTHER_PATH, PATH)).rejects.toThrow();
    expect(await fileStore.readBytes(PATH)).toEqual(BYTES);
  });

  test('removing an absent path succeeds', async () => {
    await expect(fileStore.remove(OTHER_PATH)).resolves.toBeUndefined();
  });

  test.each(['writeBytes', 'appendBytes'])('%s reports a full disk', async method => {
    disk.isFull = true;
    await expect(fileStore[method](PATH, BYTES)).rejects.toMatchObject({code: 'DISK_FULL'});
  });

  test('a missing directory is not reported as a full disk', async () => {
    const result = fileStore.writeBytes(`${OTHER_PATH}/file`, BYTES);
    await expect(result).rejects.toMatchObject({code: 'ENOENT'});
  });

  test('excludes a new directory from system backups', async () => {
    await fileStore.makeDirectory(OTHER_PATH);
    expect(disk.backupExclusions).toEqual([OTHER_PATH]);
  });

  test('lists names, sizes and types', async () => {
    expect(await fileStore.listDirectory(DocumentDirectoryPath)).toEqual([
      {name: 'file', byteCount: 4, isDirectory: false},
    ]);
  });

  test('lists an absent directory as empty', async () => {
    expect(await fileStore.listDirectory(OTHER_PATH)).toEqual([]);
  });

  test('returns the size of a file, and null for an absent one', async () => {
    expect(await Promise.all([PATH, OTHER_PATH].map(fileStore.getByteCount))).toEqual([4, null]);
  });

  test('returns the free space of internal storage', async () => {
    expect(await fileStore.getFreeByteCount()).toBe(4000);
  });

  test('percent-encodes a URI', () => {
    expect(fileStore.getUri('/a b/#1?.jpg')).toBe('file:///a%20b/%231%3F.jpg');
  });
});
