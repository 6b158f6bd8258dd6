import {View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import {formatCount, formatCountdown} from '../../domain/format';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Waveform from '../media/clips/Waveform';
import {createStylesHook} from '../theme/createStylesHook';

/** The first clip's waveform, with its length or the number of clips. They play on the moment. */
const ClipSummary = ({clips}) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Icon name="microphone" size={20} color="onPrimaryContainer" label="Voice clip" />
      <Waveform levels={clips[0].levels} activeFraction={1} />
      <Text variant="small" color="onPrimaryContainer" maxScale={1.4}>
        {clips.length > 1
          ? formatCount(clips.length, 'clip')
          : formatCountdown(clips[0].durationMs)}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.photo,
    backgroundColor: colors.primaryContainer,
  },
}));

export default ClipSummary;
