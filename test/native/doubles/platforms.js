export const ANDROID = {os: 'android', apiLevel: 35};
export const IOS = {os: 'ios', apiLevel: null};

export const createNativeError = (code, message = code, fields = {}) =>
  Object.assign(new Error(message), {code, ...fields});

/** Resolves after all pending promise callbacks have run. */
export const flushPromises = () => new Promise(jest.requireActual('node:timers').setImmediate);
