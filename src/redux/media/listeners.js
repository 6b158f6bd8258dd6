export const addMediaListeners = () => {};
