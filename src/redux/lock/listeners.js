export const addLockListeners = () => {};
