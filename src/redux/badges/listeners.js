export const addBadgeListeners = () => {};
