import {CodedError} from '../../domain/CodedError';

export const getExistingMediaPath = async (fileName, {fileStore, storage}) => {
  const path = storage.getMediaPath(fileName);
  if ((await fileStore.getByteCount(path)) === null) {
    throw new CodedError('FILE_MISSING', `Media file ${fileName} does not exist`);
  }
  return path;
};
