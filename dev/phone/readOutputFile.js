/** Copies a file for the control panel, which keeps it after the app deletes the original. */
export const readOutputFile = async (fileStore, path, fileName = path.split('/').pop()) => ({
  fileName,
  url: URL.createObjectURL(new Blob([await fileStore.readBytes(path)])),
});
