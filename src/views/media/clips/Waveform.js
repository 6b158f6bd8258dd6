import {memo} from 'react';
import {View} from 'react-native';

import {resampleLevels} from '../../../domain/media';
import {createStylesHook} from '../../theme/createStylesHook';

export const BAR_COUNT = 28;

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 30;

/** `levels` are from 0 to 100. Bars up to `activeFraction`, from 0 to 1, are highlighted. */
const Waveform = ({levels, activeFraction}) => {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.waveform}>
      {resampleLevels(levels, BAR_COUNT).map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < activeFraction * BAR_COUNT && styles.activeBar,
            {height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * level) / 100)},
          ]}
        />
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MAX_BAR_HEIGHT,
  },
  bar: {width: '2%', borderRadius: 2, backgroundColor: colors.outline, opacity: 0.5},
  activeBar: {backgroundColor: colors.primary, opacity: 1},
}));

export default memo(Waveform);
