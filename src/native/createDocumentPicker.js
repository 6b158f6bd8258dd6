import {errorCodes, keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {getTemporaryPath} from '../storage/temporaryFiles';
import {convertDiskFullError} from './convertDiskFullError';
import {toFileUri, toPath} from './fileUri';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const handleError = (error, dismissedResult) => {
  if (error.code === errorCodes.OPERATION_CANCELED) {
    return dismissedResult;
  }
  throw convertDiskFullError(error);
};

export const createDocumentPicker = ({fileStore, crypto}) => {
  const saveCopy = async ({path, fileName, mimeType}) => {
    try {
      // Without `copy`, iOS moves the source.
      const options = {sourceUris: [toFileUri(path)], fileName, mimeType, copy: true};
      const [result] = await saveDocuments(options);
      if (result.error) {
        throw new Error(result.error);
      }
      return true;
    } catch (error) {
      return handleError(error, false);
    }
  };

  // keepLocalCopy writes into a UUID-named directory, and after a failure does not say which.
  const removeCopyDirectories = async () => {
    for (const {name, isDirectory} of await fileStore.listDirectory(fileStore.cacheDirectory)) {
      if (isDirectory && UUID_PATTERN.test(name)) {
        await fileStore.remove(`${fileStore.cacheDirectory}/${name}`);
      }
    }
  };

  return {
    // iOS ignores `fileName` and uses the source's name. Renaming takes no space; a copy would.
    saveFile: async ({path, fileName, mimeType}) => {
      const stagingDirectory = `${path}.saving`;
      const stagedPath = `${stagingDirectory}/${fileName}`;
      await fileStore.makeDirectory(stagingDirectory);
      await fileStore.move(path, stagedPath);
      try {
        return await saveCopy({path: stagedPath, fileName, mimeType});
      } finally {
        await fileStore.move(stagedPath, path);
        await fileStore.remove(stagingDirectory);
      }
    },

    openFile: async () => {
      try {
        const [{uri}] = await pick();
        // The provider's file name is untrusted and can be null.
        const files = [{uri, fileName: 'document'}];
        const [copy] = await keepLocalCopy({files, destination: 'cachesDirectory'});
        if (copy.status !== 'success') {
          throw new Error(copy.copyError);
        }
        const path = getTemporaryPath(fileStore.cacheDirectory, crypto.randomUuid());
        await fileStore.move(toPath(copy.localUri), path);
        return {path};
      } catch (error) {
        return handleError(error, null);
      } finally {
        await removeCopyDirectories();
      }
    },
  };
};
