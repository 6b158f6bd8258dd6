export const addFindListeners = () => {};
