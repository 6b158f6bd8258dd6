export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    removeListeners: () => listeners.clear(),
    emit: value => Promise.all([...listeners].map(listener => listener(value))),
  };
};
