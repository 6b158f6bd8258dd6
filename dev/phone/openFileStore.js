import {createStore, delMany, entries, set} from 'idb-keyval';

const FREE_BYTE_COUNT = 32 * 1024 ** 3;

/** Keeps a Blob for each path in IndexedDB. Directories are implied by the paths. */
export const openFileStore = async phoneId => {
  const database = createStore(`${phoneId}.files`, 'files');
  // `getUri` is synchronous, so the Blob handles are also held in memory.
  const blobs = new Map(await entries(database));
  const objectUrls = new Map();

  const getBlob = path => {
    if (!blobs.has(path)) {
      throw new Error(`File ${path} does not exist`);
    }
    return blobs.get(path);
  };

  const revokeUrl = path => {
    URL.revokeObjectURL(objectUrls.get(path));
    objectUrls.delete(path);
  };

  const writeBlob = (path, blob) => {
    revokeUrl(path);
    blobs.set(path, blob);
    return set(path, blob, database);
  };

  const listPaths = directory => [...blobs.keys()].filter(path => path.startsWith(`${directory}/`));

  const remove = path => {
    const paths = [path, ...listPaths(path)];
    for (const removedPath of paths) {
      revokeUrl(removedPath);
      blobs.delete(removedPath);
    }
    return delMany(paths, database);
  };

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    getBlob,
    writeBlob,
    remove,

    getUri: path => {
      if (!objectUrls.has(path)) {
        // An absent file yields an empty Blob, which fails to decode as it would on a phone.
        objectUrls.set(path, URL.createObjectURL(blobs.get(path) ?? new Blob()));
      }
      return objectUrls.get(path);
    },

    makeDirectory: async () => {},

    listDirectory: async directory => {
      const names = listPaths(directory).map(path => path.slice(directory.length).split('/')[1]);
      return [...new Set(names)].map(name => {
        const blob = blobs.get(`${directory}/${name}`);
        return {name, byteCount: blob?.size ?? 0, isDirectory: !blob};
      });
    },

    getByteCount: async path => blobs.get(path)?.size ?? null,

    readBytes: async (path, range) => {
      const blob = getBlob(path);
      const part = range ? blob.slice(range.offset, range.offset + range.byteCount) : blob;
      return new Uint8Array(await part.arrayBuffer());
    },

    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes])),

    appendBytes: (path, bytes) => writeBlob(path, new Blob([blobs.get(path) ?? '', bytes])),

    move: async (sourcePath, destinationPath) => {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await remove(sourcePath);
    },

    getFreeByteCount: async () => FREE_BYTE_COUNT,
  };
};
