// The cache directory also holds files that libraries are using, such as decoded images.
const TEMPORARY_NAME_PREFIX = 'nearkeep-';

/** Returns a path in the cache directory that deleteTemporaryFiles removes. */
export const getTemporaryPath = (cacheDirectory, name) =>
  `${cacheDirectory}/${TEMPORARY_NAME_PREFIX}${name}`;

export const deleteTemporaryFiles = async fileStore => {
  for (const {name} of await fileStore.listDirectory(fileStore.cacheDirectory)) {
    if (name.startsWith(TEMPORARY_NAME_PREFIX)) {
      await fileStore.remove(`${fileStore.cacheDirectory}/${name}`);
    }
  }
};
