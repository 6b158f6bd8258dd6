import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {formatByteCount} from '../../domain/format';
import {cancellationRequested} from '../../redux/backup/activitySlice';
import {selectProgress} from '../../redux/backup/selectors';
import Button from '../components/Button';
import ProgressBar from '../components/ProgressBar';
import Spinner from '../components/Spinner';
import Text from '../components/Text';

const MIN_SHOWN_BYTE_COUNT = 100_000;

/** The progress of the running operation, with Cancel. */
const TransferProgress = ({title}) => {
  const dispatch = useDispatch();
  const {completedByteCount = 0, totalByteCount = 0} = useSelector(selectProgress) ?? {};
  const amountText =
    totalByteCount >= MIN_SHOWN_BYTE_COUNT
      ? `${formatByteCount(completedByteCount)} of ${formatByteCount(totalByteCount)}. `
      : '';

  return (
    <View style={styles.container}>
      <View style={styles.titleLine}>
        <Spinner />
        <Text role="status" aria-live="polite" variant="strong" style={styles.title}>
          {title}
        </Text>
      </View>
      <ProgressBar label={title} fraction={completedByteCount / totalByteCount} />
      <Text variant="caption" color="secondaryText">
        {amountText}Keep Nearkeep open.
      </Text>
      <Button title="Cancel" variant="tonal" onPress={() => dispatch(cancellationRequested())} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
});

export default TransferProgress;
