const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export const createFakeKeyValueStore = (entries = new Map()) => ({
  entries,
  getAllKeys: async () => [...entries.keys()],
  getMany: async keys => {
    const values = keys.map(key => [key, entries.get(key) ?? null]);
    // Android cannot read a row that exceeds its cursor window.
    const oversized = values.find(([, value]) => value?.length > MAX_READABLE_LENGTH);
    if (oversized) {
      throw new Error(`Value of ${oversized[0]} exceeds ${MAX_READABLE_LENGTH} characters`);
    }
    return Object.fromEntries(values);
  },
  setMany: async values => Object.entries(values).forEach(([key, text]) => entries.set(key, text)),
  removeMany: async keys => keys.forEach(key => entries.delete(key)),
});
