import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {RADII} from '../../../assets/dimensions';
import {DARK_COLORS} from '../../../assets/palette';
import {useIsLocked} from '../../hooks/useIsLocked';
import {useServices} from '../../hooks/useServices';
import CameraMessage from './CameraMessage';
import CornerBrackets from './CornerBrackets';
import {useCameraPermission} from './useCameraPermission';

const CameraView = ({isPaused, onCode}) => {
  const {QrScanner, permissions, reportError} = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const isForeground = useSelector(state => state.session.appState === 'active');
  const permissionStatus = useCameraPermission(isForeground);
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = error => {
    if (error.code !== 'CAMERA_UNAVAILABLE') {
      reportError(error);
    }
    setHasFailed(true);
  };

  const renderContent = () => {
    if (permissionStatus === null) {
      return (
        <CameraMessage
          icon="camera-outline"
          message="The camera is only used to scan their code."
        />
      );
    }
    if (permissionStatus !== 'granted') {
      return (
        <CameraMessage
          icon="camera-off-outline"
          title="The camera isn’t allowed"
          message="Nearkeep needs it to scan their code."
          actionTitle="Open settings"
          onAction={() => permissions.openSettings('app')}
        />
      );
    }
    if (hasFailed) {
      return (
        <CameraMessage
          icon="camera-off-outline"
          title="The camera isn’t available"
          message="Another app may be using it."
          actionTitle="Try again"
          onAction={() => setHasFailed(false)}
        />
      );
    }
    return (
      <>
        <QrScanner
          isActive={isFocused && isForeground && !isLocked && !isPaused}
          onCode={onCode}
          onError={handleError}
          style={styles.scanner}
        />
        <CornerBrackets />
      </>
    );
  };

  return <View style={styles.frame}>{renderContent()}</View>;
};

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 168,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: DARK_COLORS.surface,
  },
  scanner: {position: 'absolute', inset: 0, borderRadius: RADII.card},
});

export default CameraView;
