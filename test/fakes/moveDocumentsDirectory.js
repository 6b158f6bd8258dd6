import {createFakeFileStore} from './createFakeFileStore';

/** Replaces `fakes.fileStore` with a copy under another root, as an iOS app update does. */
export const moveDocumentsDirectory = fakes => {
  const movedStore = createFakeFileStore({rootDirectory: '/moved'});
  const movePath = path => path.replace('/phone', '/moved');
  fakes.fileStore.directories.forEach(path => movedStore.directories.add(movePath(path)));
  fakes.fileStore.files.forEach((bytes, path) => movedStore.files.set(movePath(path), bytes));
  fakes.fileStore = movedStore;
};
