import nodeFs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {createDocumentPicker} from '../../src/native/createDocumentPicker';
import {createTestFileStore} from './doubles/createTestFileStore';
import {CachesDirectoryPath, DocumentDirectoryPath} from './doubles/fileSystem';
import {IOS, createNativeError} from './doubles/platforms';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELED_ERROR = createNativeError('OPERATION_CANCELED');
const ENOSPC_MESSAGE = 'write failed: ENOSPC (No space left on device)';
let picker;

beforeEach(() => {
  picker = createDocumentPicker(createTestFileStore(IOS));
});

describe('saveFile', () => {
  const FILE = {path: `${CachesDirectoryPath}/a`, fileName: 'My 100%.zip', mimeType: 'text/plain'};

  beforeEach(() => {
    nodeFs.writeFileSync(FILE.path, 'content');
    // As on iOS: the saved file has the source's name, and the default is to move the source.
    saveDocuments.mockImplementation(async ({sourceUris: [uri], copy}) => {
      const sourcePath = fileURLToPath(uri);
      const name = path.basename(sourcePath);
      (copy ? nodeFs.copyFileSync : nodeFs.renameSync)(
        sourcePath,
        `${DocumentDirectoryPath}/${name}`,
      );
      return [{name, error: null}];
    });
  });

  test('saves the file as fileName', async () => {
    expect(await picker.saveFile(FILE)).toBe(true);
    expect(nodeFs.readFileSync(`${DocumentDirectoryPath}/My 100%.zip`, 'utf8')).toBe('content');
  });

  test('leaves the source at its path', async () => {
    await picker.saveFile(FILE);
    expect(nodeFs.readdirSync(CachesDirectoryPath)).toEqual(['a']);
  });

  test('resolves false if dismissed', async () => {
    saveDocuments.mockRejectedValue(CANCELED_ERROR);
    expect(await picker.saveFile(FILE)).toBe(false);
  });

  test('rejects if the library resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No output stream found for destination file'}]);
    await expect(picker.saveFile(FILE)).rejects.toThrow('No output stream');
  });

  test('reports a full disk and keeps the source', async () => {
    saveDocuments.mockRejectedValue(new Error(ENOSPC_MESSAGE));
    await expect(picker.saveFile(FILE)).rejects.toMatchObject({code: 'DISK_FULL'});
    expect(nodeFs.readdirSync(CachesDirectoryPath)).toEqual(['a']);
  });
});

describe('openFile', () => {
  const mockCopy = result =>
    keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
      const directory = `${CachesDirectoryPath}/0b0f6f0e-3f57-4f0c-9d53-6f3c1c7f8a11`;
      nodeFs.mkdirSync(directory);
      nodeFs.writeFileSync(`${directory}/${fileName}`, 'content');
      return [{localUri: pathToFileURL(`${directory}/${fileName}`).href, ...result}];
    });

  beforeEach(() => pick.mockResolvedValue([{uri: 'content://provider/1', name: null}]));

  test('returns the path of a copy', async () => {
    mockCopy({status: 'success'});
    expect(nodeFs.readFileSync((await picker.openFile()).path, 'utf8')).toBe('content');
  });

  test('resolves null if dismissed', async () => {
    pick.mockRejectedValue(CANCELED_ERROR);
    expect(await picker.openFile()).toBeNull();
  });

  test('reports a full disk and deletes the partial copy', async () => {
    mockCopy({status: 'error', copyError: ENOSPC_MESSAGE});
    await expect(picker.openFile()).rejects.toMatchObject({code: 'DISK_FULL'});
    expect(nodeFs.readdirSync(CachesDirectoryPath)).toEqual([]);
  });
});
