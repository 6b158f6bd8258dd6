export const createFakeSecretStore = (entries = new Map()) => ({
  entries,
  listNames: async () => [...entries.keys()],
  get: async name => entries.get(name) ?? null,
  set: async (name, value) => {
    entries.set(name, value);
  },
  remove: async name => {
    entries.delete(name);
  },
});
