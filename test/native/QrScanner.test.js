import {render} from '@testing-library/react-native';
import {Camera, useCameraDevice} from 'react-native-vision-camera';
import QrScanner from '../../src/native/QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));

const renderScanner = device => {
  const props = {onCode: jest.fn(), onError: jest.fn()};
  useCameraDevice.mockReturnValue(device);
  render(<QrScanner isActive {...props} />);
  return props;
};

test('reports the codes that hold text', () => {
  const {onCode} = renderScanner({id: 'back'});
  Camera.mock.lastCall[0].codeScanner.onCodeScanned([{type: 'qr'}, {type: 'qr', value: 'text'}]);
  expect(onCode.mock.calls).toEqual([['text']]);
});

test('reports a missing camera', () => {
  const {onError} = renderScanner(undefined);
  expect(onError.mock.calls.map(([error]) => error.code)).toEqual(['CAMERA_UNAVAILABLE']);
});
