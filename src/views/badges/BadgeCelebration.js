import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {RADII, SPACING} from '../../assets/dimensions';
import {STYLE_UNLOCK_BADGE} from '../../domain/badges';
import {getConnectionName} from '../../domain/connections';
import {SECOND_MS} from '../../domain/time';
import {selectNewBadges} from '../../redux/badges/selectors';
import {badgesCelebrated} from '../../redux/badges/slice';
import {selectConnectionsById} from '../../redux/connections/selectors';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {useIsLocked} from '../hooks/useIsLocked';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useServices} from '../hooks/useServices';
import {createStylesHook} from '../theme/createStylesHook';
import {BADGE_DESCRIPTIONS} from './badgeDescriptions';
import BadgeMedal from './BadgeMedal';

const DISPLAY_DURATION_MS = 5 * SECOND_MS;

const describeBadges = (badges, connectionsById) => {
  const badge = badges.find(({id}) => id === STYLE_UNLOCK_BADGE.id) ?? badges.at(-1);
  const connection = connectionsById[badge.connectionId];
  const {title} = BADGE_DESCRIPTIONS[badge.id];
  return {
    badgeId: badge.id,
    heading: badges.length > 1 ? `${badges.length} new badges` : 'New badge',
    message: connection ? `${title} with ${getConnectionName(connection)}` : title,
  };
};

/** Announces new badges briefly, once the user can see the app. A tap dismisses it. */
const BadgeCelebration = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const {clock} = useServices();
  const isMotionReduced = useReducedMotion();
  const isLocked = useIsLocked();
  const isActive = useSelector(state => state.session.appState === 'active');
  const badges = useSelector(selectNewBadges);
  const connectionsById = useSelector(selectConnectionsById);
  const [scale] = useState(() => new Animated.Value(1));
  const isShown = badges.length > 0 && isActive && !isLocked;
  const {badgeId, heading, message} = isShown ? describeBadges(badges, connectionsById) : {};

  useEffect(() => {
    if (!isShown) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(`${heading}: ${message}`);
    if (!isMotionReduced) {
      scale.setValue(0.3);
      Animated.spring(scale, {toValue: 1, friction: 4, useNativeDriver: true}).start();
    }
    return clock.setTimer(() => dispatch(badgesCelebrated()), DISPLAY_DURATION_MS);
  }, [isShown, heading, message, isMotionReduced, scale, clock, dispatch]);

  if (!isShown) {
    return null;
  }

  return (
    <View style={[styles.frame, {top: insets.top + SPACING.sm}]}>
      <Touchable
        // A screen reader gets the announcement, and can still reach the header.
        role="none"
        accessible={false}
        onPress={() => dispatch(badgesCelebrated())}
        style={styles.card}
      >
        <Animated.View style={{transform: [{scale}]}}>
          <BadgeMedal badgeId={badgeId} isEarned />
        </Animated.View>
        <View style={styles.text}>
          <Text variant="overline" color="onPrimaryContainer" maxScale={1.4}>
            {heading}
          </Text>
          <Text variant="strong" maxScale={1.4}>
            {message}
          </Text>
        </View>
      </Touchable>
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  frame: {position: 'absolute', left: SPACING.lg, right: SPACING.lg},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(20, 10, 8, 0.28)',
  },
  text: {flex: 1},
}));

export default BadgeCelebration;
