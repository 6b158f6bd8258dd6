const LAST_API_LEVEL_WITH_SCAN_LOCATION = 30;

const BLUETOOTH_STEP = {
  permission: 'bluetooth',
  icon: 'bluetooth',
  title: 'Allow Bluetooth',
  message:
    'It’s how your phone notices the people you connected with. It works without internet and doesn’t tell anyone where you are.',
};

const SCAN_LOCATION_STEP = {
  permission: 'scanLocation',
  icon: 'map-marker-radius-outline',
  title: 'Allow location for Bluetooth',
  message:
    'This version of Android lets apps look for nearby phones only with the location permission. Nearkeep reads your location only when you add a place yourself.',
  tip: 'Choose “Allow all the time”, so moments save while the app is closed. Android may ask twice.',
};

const NOTIFICATIONS_STEP = {
  permission: 'notifications',
  icon: 'bell-outline',
  title: 'Allow notifications',
  message:
    'You get one gentle notification when a moment starts, and one when someone says hi or asks to find you.',
};

const BACKGROUND_STEP = {
  permission: 'background',
  icon: 'battery-heart-outline',
  title: 'Let it run in the background',
  message:
    'Moments can only save themselves if your phone lets Nearkeep keep going while it’s closed.',
};

const ANDROID_BACKGROUND_TIP =
  'In the list that opens, choose “All apps”, then Nearkeep, then “Don’t optimize” or “Unrestricted”.';

const IOS_BACKGROUND_TIP =
  'Don’t swipe Nearkeep away in the app switcher. And when you meet someone who also has an iPhone, one of you needs to open the app for a moment.';

/** Returns the permission steps of onboarding for `services.platform`, in order. */
export const listPermissionSteps = ({os, apiLevel}) => {
  const isAndroid = os === 'android';
  const needsScanLocation = isAndroid && apiLevel <= LAST_API_LEVEL_WITH_SCAN_LOCATION;
  return [
    BLUETOOTH_STEP,
    ...(needsScanLocation ? [SCAN_LOCATION_STEP] : []),
    NOTIFICATIONS_STEP,
    {...BACKGROUND_STEP, tip: isAndroid ? ANDROID_BACKGROUND_TIP : IOS_BACKGROUND_TIP},
  ];
};
