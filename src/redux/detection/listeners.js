export const addDetectionListeners = () => {};
