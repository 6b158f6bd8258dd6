export const createFakeSharing = ({fileStore}) => {
  const sharedItems = [];
  return {
    sharedItems,
    shareText: async text => {
      sharedItems.push({text});
      return true;
    },
    shareFile: async ({path, mimeType}) => {
      sharedItems.push({mimeType, bytes: await fileStore.readBytes(path)});
      return true;
    },
  };
};

/** openFile returns a copy of `nextFileBytes`, or null, as on dismissal, if that is null. */
export const createFakeDocumentPicker = ({fileStore}) => {
  const documentPicker = {
    savedFiles: [],
    nextFileBytes: null,
    saveFile: async ({path, fileName, mimeType}) => {
      documentPicker.savedFiles.push({fileName, mimeType, bytes: await fileStore.readBytes(path)});
      return true;
    },
    openFile: async () => {
      if (documentPicker.nextFileBytes === null) {
        return null;
      }
      const path = `${fileStore.cacheDirectory}/opened-file`;
      await fileStore.writeBytes(path, documentPicker.nextFileBytes);
      return {path};
    },
  };
  return documentPicker;
};

export const createFakeLinks = () => {
  const links = {
    installedSchemes: ['geo', 'maps', 'https'],
    openedUrls: [],
    canOpenUrl: async url => links.installedSchemes.includes(url.split(':')[0]),
    openUrl: async url => {
      if (!(await links.canOpenUrl(url))) {
        throw new Error(`No app handles ${url}`);
      }
      links.openedUrls.push(url);
    },
  };
  return links;
};

export const createFakeAuthenticator = () => {
  const authenticator = {
    hasPasscode: true,
    isUserAccepted: true,
    isAvailable: async () => authenticator.hasPasscode,
    authenticate: async () => authenticator.hasPasscode && authenticator.isUserAccepted,
  };
  return authenticator;
};
