import {StyleSheet, View} from 'react-native';

import {RADII, SPACING} from '../../assets/dimensions';
import {useTheme} from '../theme/useTheme';
import Icon from './Icon';
import PulsingDot from './PulsingDot';
import Text from './Text';

/** A status label. `tone` is 'success', 'warning', 'error' or 'neutral'. */
const Pill = ({title, tone = 'neutral', icon, isLive = false, style}) => {
  const {colors} = useTheme();

  return (
    <View style={[styles.pill, {backgroundColor: colors[`${tone}Container`]}, style]}>
      {isLive && <PulsingDot color={tone} />}
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="small" color={tone} maxScale={1.5}>
        {title}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
});

export default Pill;
