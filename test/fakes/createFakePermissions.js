/**
 * Every permission is granted unless `statuses` names it. A request for a 'denied' permission
 * results in its entry in `requestResults`, or 'granted'.
 */
export const createFakePermissions = () => {
  const permissions = {
    statuses: {},
    requestResults: {},
    requestedNames: [],
    openedPages: [],
    check: async name => permissions.statuses[name] ?? 'granted',
    request: async name => {
      permissions.requestedNames.push(name);
      if (permissions.statuses[name] === 'denied') {
        permissions.statuses[name] = permissions.requestResults[name] ?? 'granted';
      }
      return permissions.check(name);
    },
    openSettings: async (page = 'app') => {
      permissions.openedPages.push(page);
    },
  };
  return permissions;
};
