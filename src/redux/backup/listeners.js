export const addBackupListeners = () => {};
