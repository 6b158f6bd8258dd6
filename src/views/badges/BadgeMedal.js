import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, LinearGradient, Stop} from 'react-native-svg';

import Icon from '../components/Icon';
import {useTheme} from '../theme/useTheme';
import {BADGE_DESCRIPTIONS} from './badgeDescriptions';

const BadgeMedal = ({badgeId, isEarned, size = 52}) => {
  const {colors} = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.medal, {width: size, height: size}]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 52 52">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accentLight} />
              <Stop offset="1" stopColor={colors.brand} />
            </LinearGradient>
          </Defs>
          {isEarned && <Circle cx={26} cy={26} r={26} fill={colors.primaryContainer} />}
          <Circle
            cx={26}
            cy={26}
            r={22.5}
            fill={isEarned ? `url(#${gradientId})` : colors.neutralContainer}
          />
        </Svg>
      </View>
      <Icon
        name={BADGE_DESCRIPTIONS[badgeId].icon}
        size={size * 0.44}
        color={isEarned ? 'white' : 'outline'}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  medal: {alignItems: 'center', justifyContent: 'center'},
});

export default BadgeMedal;
