import {systemDialogClosed, systemDialogOpened} from '../session/slice';

// The methods that show a system dialog until their promise settles, by service name.
const DIALOG_METHOD_NAMES = {
  authenticator: ['authenticate'],
  documentPicker: ['openFile', 'saveFile'],
  permissions: ['request'],
  photoPicker: ['pickFromGallery', 'takePhoto'],
  sharing: ['shareFile', 'shareText'],
};

/**
 * Returns replacements for the services that show a system dialog. They count the open dialogs,
 * so that the app lock can tell one of them from the user leaving the app.
 */
export const trackSystemDialogs = (services, dispatch) => {
  const trackCall = async callMethod => {
    dispatch(systemDialogOpened());
    try {
      return await callMethod();
    } finally {
      dispatch(systemDialogClosed());
    }
  };

  const wrapService = (service, methodNames) => {
    const wrapper = {...service};
    for (const name of methodNames) {
      wrapper[name] = (...args) => trackCall(() => service[name](...args));
    }
    return wrapper;
  };

  return Object.fromEntries(
    Object.entries(DIALOG_METHOD_NAMES).map(([name, methodNames]) => [
      name,
      wrapService(services[name], methodNames),
    ]),
  );
};
