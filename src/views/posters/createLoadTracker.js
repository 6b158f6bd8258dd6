/** Tracks the images that are still loading. `trackLoad()` returns the function that ends one. */
export const createLoadTracker = () => {
  const pendingLoads = new Set();

  return {
    trackLoad: () => {
      let resolveLoad;
      const load = new Promise(resolve => {
        resolveLoad = resolve;
      });
      pendingLoads.add(load);
      return () => {
        pendingLoads.delete(load);
        resolveLoad();
      };
    },

    waitUntilLoaded: async () => {
      while (pendingLoads.size > 0) {
        await Promise.all(pendingLoads);
      }
    },
  };
};
