import {View} from 'react-native';

import {RADII, SPACING} from '../../../assets/dimensions';
import {formatCountdown} from '../../../domain/format';
import {SECOND_MS} from '../../../domain/time';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {createStylesHook} from '../../theme/createStylesHook';

const FindCountdown = ({find: {state, expiresAt}, style}) => {
  const styles = useStyles();
  const countdown = formatCountdown(expiresAt - useNow(SECOND_MS));

  return (
    <View style={[styles.pill, style]}>
      <Icon name="timer-outline" size={16} color="text" />
      <Text role="timer" variant="label" maxScale={1.4} style={styles.text}>
        {state === 'active' ? `Ends in ${countdown}` : `${countdown} left to answer`}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  text: {fontVariant: ['tabular-nums']},
}));

export default FindCountdown;
