import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import {useIsTextCramped} from '../../hooks/useIsTextCramped';
import CameraView from './CameraView';
import SameNameDialog from './SameNameDialog';
import ScanErrorBanner from './ScanErrorBanner';
import {useCodeHandler} from './useCodeHandler';

const ScanPanel = ({isNewConnection, saveScan}) => {
  const isTextCramped = useIsTextCramped();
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
          style={!isTextCramped && styles.overlay}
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
  // A banner that is too tall to overlay the camera goes above it.
  panel: {flexGrow: 1, flexDirection: 'column-reverse', gap: SPACING.md},
  overlay: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, left: SPACING.sm},
});

export default ScanPanel;
