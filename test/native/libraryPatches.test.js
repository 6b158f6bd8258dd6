import {readFileSync} from 'node:fs';

test('the installed iOS peripheral answers writes', () => {
  const source = readFileSync(
    'node_modules/react-native-multi-ble-peripheral/ios/ReactNativeMultiBlePeripheral.swift',
    'utf8',
  );
  const writeHandler = source.slice(source.indexOf('didReceiveWrite')).split('\n  func ')[0];
  expect(writeHandler).toContain('peripheral.respond(to: request, withResult: .success)');
});

test('the installed iOS camera roll does not read a saved image back', () => {
  const source = readFileSync(
    'node_modules/@react-native-camera-roll/camera-roll/ios/RNCCameraRoll.mm',
    'utf8',
  );
  const saveMethod = source.split('RCT_EXPORT_METHOD(').find(text => text.startsWith('saveTo'));
  expect(saveMethod).not.toContain('fetchAssetsWithLocalIdentifiers');
});
