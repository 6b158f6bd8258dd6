export const addHighlightListeners = () => {};
