/** A BackupTarget that keeps `{bytes, modifiedAt}` for each name in the Map `blobs`. */
export const createMemoryTarget = ({now = Date.now} = {}) => {
  const blobs = new Map();
  const listNames = prefix => [...blobs.keys()].filter(name => name.startsWith(prefix));

  return {
    blobs,

    checkAccess: async () => {},

    put: async (name, bytes) => {
      blobs.set(name, {bytes: new Uint8Array(bytes), modifiedAt: now()});
    },

    get: async name => blobs.get(name)?.bytes.slice() ?? null,

    lastModified: async name => blobs.get(name)?.modifiedAt ?? null,

    listBlobs: async directory => {
      const entries = listNames(directory).map(path => {
        const [name, ...descendants] = path.slice(directory.length).split('/');
        const isDirectory = descendants.length > 0;
        const byteCount = isDirectory ? 0 : blobs.get(path).bytes.length;
        return [name, {name, byteCount, isDirectory}];
      });
      return [...new Map(entries).values()];
    },

    removeBlob: async name => {
      (name.endsWith('/') ? listNames(name) : [name]).forEach(path => blobs.delete(path));
    },
  };
};
