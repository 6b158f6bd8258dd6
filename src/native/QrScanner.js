import {useEffect, useEffectEvent} from 'react';
import {Camera, useCameraDevice, useCodeScanner} from 'react-native-vision-camera';
import {CodedError} from '../domain/CodedError';

const CODE_TYPES = ['qr'];

const QrScanner = ({isActive, onCode, onError, style}) => {
  // Android's device list is empty until CameraX has started, and the library reads it once, at
  // import. Metro's inline requires defer that import to this call.
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    // A code whose content is not text has no value.
    onCodeScanned: codes => codes.filter(code => code.value).forEach(code => onCode(code.value)),
  });

  const reportMissingCamera = useEffectEvent(() =>
    onError(new CodedError('CAMERA_UNAVAILABLE', 'The device has no back camera')),
  );

  useEffect(() => {
    if (!device) {
      reportMissingCamera();
    }
  }, [device]);

  if (!device) {
    return null;
  }

  return (
    <Camera
      // The default SurfaceView ignores the clipping and transforms of its parents.
      androidPreviewViewType="texture-view"
      codeScanner={codeScanner}
      device={device}
      isActive={isActive}
      onError={onError}
      style={style}
    />
  );
};

export default QrScanner;
