import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import CameraView from './CameraView';
import SameNameDialog from './SameNameDialog';
import ScanErrorBanner from './ScanErrorBanner';
import {useCodeHandler} from './useCodeHandler';

const ScanPanel = ({isNewConnection, saveScan}) => {
  const {outcome, handleCode, clearOutcome, resubmitCode} = useCodeHandler({
    isNewConnection,
    saveScan,
  });

  return (
    <View style={styles.panel}>
      <CameraView isPaused={Boolean(outcome?.sameNameConnection)} onCode={handleCode} />
      {outcome?.error && (
        <ScanErrorBanner
          error={outcome.error}
          onReconnect={resubmitCode}
          onDismiss={clearOutcome}
          style={styles.banner}
        />
      )}
      {outcome?.sameNameConnection && (
        <SameNameDialog
          connection={outcome.sameNameConnection}
          onChoose={resubmitCode}
          onClose={clearOutcome}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {flexGrow: 1},
  banner: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, left: SPACING.sm},
});

export default ScanPanel;
