// API levels.
const ANDROID_10 = 29;
const ANDROID_12 = 31;

const IOS_STEPS = {
  bluetooth: [{required: ['ios.permission.BLUETOOTH']}],
  scanLocation: [],
  camera: [{required: ['ios.permission.CAMERA']}],
  microphone: [{required: ['ios.permission.MICROPHONE']}],
  location: [{required: ['ios.permission.LOCATION_WHEN_IN_USE']}],
  gallery: [{required: ['ios.permission.PHOTO_LIBRARY_ADD_ONLY']}],
};

const BLUETOOTH_STEP = {
  required: [
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_ADVERTISE',
    'android.permission.BLUETOOTH_CONNECT',
  ],
};
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

const getScanLocationSteps = apiLevel => {
  if (apiLevel >= ANDROID_12) {
    return [];
  }
  const foregroundStep = {required: [FINE_LOCATION]};
  // Android 11 ignores a request that combines foreground and background location.
  const backgroundStep = {required: ['android.permission.ACCESS_BACKGROUND_LOCATION']};
  return apiLevel >= ANDROID_10 ? [foregroundStep, backgroundStep] : [foregroundStep];
};

const getAndroidSteps = apiLevel => ({
  bluetooth: apiLevel >= ANDROID_12 ? [BLUETOOTH_STEP] : [],
  scanLocation: getScanLocationSteps(apiLevel),
  camera: [{required: ['android.permission.CAMERA']}],
  microphone: [{required: ['android.permission.RECORD_AUDIO']}],
  // From Android 12 the two are requested together, and the user may grant only the coarse one.
  location: [{required: [COARSE_LOCATION], optional: [FINE_LOCATION]}],
  gallery: apiLevel < ANDROID_10 ? [{required: ['android.permission.WRITE_EXTERNAL_STORAGE']}] : [],
});

/** Returns the system prompts behind permission `name`, in order, as `{required, optional}`. */
export const getSystemPermissions = ({os, apiLevel}, name) =>
  (os === 'android' ? getAndroidSteps(apiLevel) : IOS_STEPS)[name];
