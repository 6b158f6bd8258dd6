import {readFileSync} from 'node:fs';

test('the installed iOS peripheral answers writes', () => {
  const source = readFileSync(
    'node_modules/react-native-multi-ble-peripheral/ios/ReactNativeMultiBlePeripheral.swift',
    'utf8',
  );
  const writeHandler = source.slice(source.indexOf('didReceiveWrite')).split('\n  func ')[0];
  expect(writeHandler).toContain('peripheral.respond(to: request, withResult: .success)');
});
