/** An observable object. The keys of `savedDefaults` are kept in localStorage under `name`. */
export const createSavedStore = (name, savedDefaults, transientState) => {
  const listeners = new Set();
  let state = {...savedDefaults, ...JSON.parse(localStorage.getItem(name)), ...transientState};

  return {
    getState: () => state,

    setState: changes => {
      state = {...state, ...changes};
      const savedEntries = Object.keys(savedDefaults).map(key => [key, state[key]]);
      localStorage.setItem(name, JSON.stringify(Object.fromEntries(savedEntries)));
      listeners.forEach(listener => listener());
    },

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
