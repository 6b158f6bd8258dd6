export const addGreetingListeners = () => {};
