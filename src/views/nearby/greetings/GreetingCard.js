import {useEffect} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';

import {RADII, SPACING} from '../../../assets/dimensions';
import {SECOND_MS} from '../../../domain/time';
import {greetingSeen} from '../../../redux/greetings/activitySlice';
import Button from '../../components/Button';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useConnectionName} from '../../hooks/useConnectionName';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useServices} from '../../hooks/useServices';
import {createStylesHook} from '../../theme/createStylesHook';
import {useSayHi} from './useSayHi';

const DISPLAY_DURATION_MS = 12 * SECOND_MS;

const WAVE = {
  animationName: {from: {transform: [{rotate: '0deg'}]}, to: {transform: [{rotate: '24deg'}]}},
  animationDuration: 220,
  animationDirection: 'alternate',
  animationIterationCount: 6,
};

const GreetingCard = ({greeting: {id, connectionId}}) => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const {clock} = useServices();
  const isMotionReduced = useReducedMotion();
  const {canSayHi, isSending, sendHi} = useSayHi(connectionId);
  const title = `${useConnectionName(connectionId)} says hi`;

  useAnnouncement(title);
  useEffect(
    () => clock.setTimer(() => dispatch(greetingSeen(id)), DISPLAY_DURATION_MS),
    [id, clock, dispatch],
  );

  const dismissGreeting = () => dispatch(greetingSeen(id));

  const sendReply = () => {
    dismissGreeting();
    return sendHi();
  };

  return (
    <View style={[styles.card, {top: insets.top + SPACING.sm}]}>
      <View style={styles.row}>
        <ConnectionAvatar connectionId={connectionId} size={44} />
        <Text variant="heading" maxScale={1.3} style={styles.title}>
          {title}
        </Text>
        <Animated.View style={!isMotionReduced && WAVE}>
          <Icon name="hand-wave" color="accent" />
        </Animated.View>
        <IconButton
          icon="close"
          label="Dismiss"
          size={20}
          color="secondaryText"
          onPress={dismissGreeting}
          style={styles.dismiss}
        />
      </View>
      {canSayHi && !isSending && (
        <Button title="Say hi back" variant="tonal" isCompact onPress={sendReply} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  card: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.secondary,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(20, 10, 8, 0.28)',
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  title: {flexShrink: 1},
  dismiss: {marginLeft: 'auto'},
}));

export default GreetingCard;
