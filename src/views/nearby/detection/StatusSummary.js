import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {selectDetectablePairings} from '../../../redux/connections/selectors';
import {DetectionCause, selectDetectionCauses} from '../../../redux/detection/selectors';
import {refreshDetectionStatus} from '../../../redux/detection/thunks';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import {useToast} from '../../hooks/useToast';
import {useLastCheckedText} from './useLastCheckedText';

const summarizeStatus = ([cause], hasPairings) => {
  if (cause === DetectionCause.NOTIFICATION_PERMISSION) {
    return {tone: 'warning', icon: 'bell-off-outline', title: 'Moments are saved silently'};
  }
  if (cause) {
    return {tone: 'warning', icon: 'alert-outline', title: 'Automatic moments are off'};
  }
  return {
    tone: 'success',
    icon: 'check-bold',
    title: hasPairings ? 'Automatic moments are on' : 'Ready once you have an active connection',
  };
};

const StatusSummary = () => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const lastCheckedText = useLastCheckedText();
  const hasPairings = useSelector(selectDetectablePairings).length > 0;
  const {tone, icon, title} = summarizeStatus(useSelector(selectDetectionCauses), hasPairings);

  const checkStatus = async () => {
    await dispatch(refreshDetectionStatus());
    showToast('Status is up to date');
  };

  return (
    <Card style={styles.card}>
      <IconTile name={icon} size={52} color={tone} backgroundColor={`${tone}Container`} />
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {lastCheckedText}
      </Text>
      <Button title="Check again" icon="refresh" variant="text" isCompact onPress={checkStatus} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: SPACING.xs, paddingTop: 20, paddingBottom: SPACING.sm},
  title: {marginTop: SPACING.sm},
});

export default StatusSummary;
