import fs from 'node:fs';
import path from 'node:path';
import {getSystemPermissions} from '../../src/native/getSystemPermissions';
import {IOS} from './doubles/platforms';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PERMISSION_NAMES = [
  'bluetooth',
  'scanLocation',
  'camera',
  'microphone',
  'location',
  'gallery',
];

// For each permission: its name in the Podfile's setup_permissions, and its Info.plist key.
const IOS_DECLARATIONS = {
  'ios.permission.BLUETOOTH': ['Bluetooth', 'NSBluetoothAlwaysUsageDescription'],
  'ios.permission.CAMERA': ['Camera', 'NSCameraUsageDescription'],
  'ios.permission.MICROPHONE': ['Microphone', 'NSMicrophoneUsageDescription'],
  'ios.permission.LOCATION_WHEN_IN_USE': [
    'LocationWhenInUse',
    'NSLocationWhenInUseUsageDescription',
  ],
  'ios.permission.PHOTO_LIBRARY_ADD_ONLY': [
    'PhotoLibraryAddOnly',
    'NSPhotoLibraryAddUsageDescription',
  ],
};

const readProjectFile = filePath => fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');

const listRequestedPermissions = platform =>
  PERMISSION_NAMES.flatMap(name => getSystemPermissions(platform, name)).flatMap(
    ({required, optional = []}) => [...required, ...optional],
  );

const listDeclaredAndroidPermissions = apiLevel => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  return manifest
    .match(/<uses-permission [^>]+>/g)
    .filter(element => !element.includes('tools:node="remove"'))
    .filter(element => apiLevel <= Number(/maxSdkVersion="(\d+)"/.exec(element)?.[1] ?? Infinity))
    .map(element => /android:name="([^"]+)"/.exec(element)[1]);
};

const infoPlist = readProjectFile('ios/Nearkeep/Info.plist');

test.each([24, 28, 29, 30, 31, 36])('the manifest declares what API %i requests', apiLevel => {
  expect(listDeclaredAndroidPermissions(apiLevel)).toEqual(
    expect.arrayContaining(listRequestedPermissions({os: 'android', apiLevel})),
  );
});

test('the foreground service meets its prerequisite without a revocable permission', () => {
  expect(listDeclaredAndroidPermissions(34)).toContain('android.permission.CHANGE_NETWORK_STATE');
});

test('the iOS project declares and compiles a scene delegate', () => {
  expect(infoPlist).toContain('<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>');
  expect(readProjectFile('ios/Nearkeep.xcodeproj/project.pbxproj')).toContain(
    '/* SceneDelegate.swift in Sources */,',
  );
});

test('the iOS app disables the HTTP cache', () => {
  expect(readProjectFile('ios/Nearkeep/AppDelegate.swift')).toContain(
    'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)',
  );
});

test.each(listRequestedPermissions(IOS))('the iOS project declares %s', permission => {
  const [handlerName, usageKey] = IOS_DECLARATIONS[permission];
  expect(readProjectFile('ios/Podfile')).toContain(`'${handlerName}'`);
  expect(infoPlist).toContain(`<key>${usageKey}</key>`);
});

const fontFileNames = fs
  .readdirSync(path.join(ROOT_DIRECTORY, 'src/assets/fonts'))
  .filter(name => name.endsWith('.ttf'));

test.each(fontFileNames)('the iOS project bundles and registers %s', fileName => {
  const project = readProjectFile('ios/Nearkeep.xcodeproj/project.pbxproj');
  expect(project).toContain(`/* ${fileName} in Resources */,`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});
