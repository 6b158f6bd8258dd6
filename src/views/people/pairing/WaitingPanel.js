import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {getRemainingWaitMs} from '../../../domain/rateLimit';
import {MINUTE_MS} from '../../../domain/time';
import {cancelPairing} from '../../../redux/connections/pairingThunks';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import Spinner from '../../components/Spinner';
import Text from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useGoBack} from '../../hooks/useGoBack';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {useWaitMs} from '../../hooks/useWaitMs';
import {getWaitingText} from './getWaitingText';

const SCAN_AGAIN_DELAY_MS = MINUTE_MS;

const WaitingPanel = ({connection, onScanAgain}) => {
  const goBack = useGoBack();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {detector} = useServices();
  const isShortWindow = useIsShortWindow();
  const {scannedAt} = connection.pairing;
  const waitedMinuteCount = Math.floor((useNow() - scannedAt) / MINUTE_MS);
  const canScanAgain =
    useWaitMs(nowMs => getRemainingWaitMs(scannedAt, SCAN_AGAIN_DELAY_MS, nowMs)) === 0;
  const waitingText = getWaitingText(connection);

  // Low-latency scanning lapses unless it is renewed.
  useEffect(() => {
    detector.extendPairing();
  }, [detector, waitedMinuteCount]);

  useAnnouncement(waitingText);

  const cancel = () => {
    goBack();
    dispatch(cancelPairing(connection.id));
    showToast('Scan canceled');
  };

  return (
    <Card style={styles.card}>
      {!isShortWindow && <ConnectionAvatar connectionId={connection.id} size={72} />}
      <View style={styles.status}>
        <Spinner label="Waiting" />
        <Text variant="strong" align="center" style={styles.statusText}>
          {waitingText}
        </Text>
      </View>
      <Text variant="caption" color="secondaryText" align="center">
        {canScanAgain
          ? 'Already scanned? Check that Bluetooth is on for both of you, then each scan again.'
          : 'Keep your phones close. You’re connected once you have both scanned.'}
      </Text>
      <View style={styles.actions}>
        <Button title="Cancel" variant="text" isCompact onPress={cancel} />
        {canScanAgain && (
          <Button
            title="Scan again"
            icon="qrcode-scan"
            variant="tonal"
            isCompact
            onPress={onScanAgain}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%'},
  statusText: {flexShrink: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm},
});

export default WaitingPanel;
