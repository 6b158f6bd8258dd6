import {View} from 'react-native';

import {SPACING} from '../../assets/dimensions';
import {createStylesHook} from '../theme/createStylesHook';
import Card from './Card';
import Text from './Text';

/** `stats` is an array of `{value, label}`. */
const StatRow = ({stats}) => {
  const styles = useStyles();

  return (
    <Card style={styles.row}>
      {stats.map(({value, label}, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="figure" align="center" maxScale={1.2}>
            {value}
          </Text>
          <Text variant="caption" color="secondaryText" align="center" maxScale={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
  stat: {flex: 1, paddingHorizontal: SPACING.xs},
  divided: {borderLeftWidth: 1, borderLeftColor: colors.divider},
}));

export default StatRow;
