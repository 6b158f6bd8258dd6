import {StyleSheet} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import {formatCountdown} from '../../../domain/format';
import {MAX_CLIP_DURATION_MS} from '../../../domain/media';
import Text from '../../components/Text';
import ClipCard from './ClipCard';
import Waveform, {BAR_COUNT} from './Waveform';

const SILENT_LEVELS = Array(BAR_COUNT).fill(0);

/** The newest level enters on the right. */
const ClipRecorder = ({elapsedMs, levels, onStop}) => (
  <ClipCard buttonProps={{icon: 'stop', label: 'Stop recording', onPress: onStop}}>
    <Waveform levels={[...SILENT_LEVELS, ...levels].slice(-BAR_COUNT)} activeFraction={1} />
    <Text role="timer" variant="label" color="primary" maxScale={1.5} style={styles.countdown}>
      {`${formatCountdown(MAX_CLIP_DURATION_MS - elapsedMs)} left`}
    </Text>
  </ClipCard>
);

const styles = StyleSheet.create({
  countdown: {marginRight: SPACING.xs},
});

export default ClipRecorder;
