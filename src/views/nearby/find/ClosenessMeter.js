import {View} from 'react-native';

import {RADII, SPACING} from '../../../assets/dimensions';
import {CLOSENESS_LEVELS} from '../../../domain/closeness';
import Text from '../../components/Text';
import {createStylesHook} from '../../theme/createStylesHook';
import {LEVEL_TITLES} from './describeFind';

const ClosenessMeter = ({closeness}) => {
  const styles = useStyles();
  const filledCount = CLOSENESS_LEVELS.indexOf(closeness) + 1;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Closeness"
      aria-valuemin={0}
      aria-valuemax={CLOSENESS_LEVELS.length}
      aria-valuenow={filledCount}
      aria-valuetext={LEVEL_TITLES[closeness] ?? 'No signal'}
      style={styles.meter}
    >
      {CLOSENESS_LEVELS.map((level, index) => (
        <View key={level} style={styles.segment}>
          <View style={[styles.bar, index < filledCount && styles.filledBar]} />
          <Text
            variant={level === closeness ? 'label' : 'caption'}
            color={level === closeness ? 'text' : 'secondaryText'}
            align="center"
            maxScale={1.4}
          >
            {LEVEL_TITLES[level]}
          </Text>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  meter: {flexDirection: 'row', alignSelf: 'stretch', gap: 6},
  segment: {flex: 1, gap: SPACING.sm},
  bar: {height: 8, borderRadius: RADII.round, backgroundColor: colors.divider},
  filledBar: {backgroundColor: colors.primary},
}));

export default ClosenessMeter;
