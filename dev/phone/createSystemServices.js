import {readOutputFile} from './readOutputFile';

/** Returns the services that the operating system's own dialogs and settings provide. */
export const createSystemServices = ({phone, fileStore}) => {
  const offerOutput = async output => {
    const isAccepted = Boolean(await phone.showDialog({kind: 'output', output}));
    if (isAccepted) {
      phone.addOutput(output);
    }
    return isAccepted;
  };

  return {
    permissions: {
      check: async name => phone.getState().permissions[name],
      request: async name => phone.requestPermission(name),
      openSettings: async () => {
        phone.showDialog({kind: 'settings'});
      },
    },

    authenticator: {
      isAvailable: async () => phone.getState().hasPasscode,
      authenticate: async title => Boolean(await phone.showDialog({kind: 'authenticate', title})),
    },

    sharing: {
      shareText: text => offerOutput({kind: 'share', text}),
      shareFile: async ({path}) =>
        offerOutput({kind: 'share', ...(await readOutputFile(fileStore, path))}),
    },

    documentPicker: {
      saveFile: async ({path, fileName}) =>
        offerOutput({kind: 'document', ...(await readOutputFile(fileStore, path, fileName))}),
      openFile: async () => {
        const blob = await phone.showDialog({kind: 'openFile'});
        if (!blob) {
          return null;
        }
        const path = `${fileStore.cacheDirectory}/${crypto.randomUUID()}`;
        await fileStore.writeBlob(path, blob);
        return {path};
      },
    },

    links: {
      canOpenUrl: async () => true,
      openUrl: async url => phone.addOutput({kind: 'link', text: url}),
    },
  };
};
