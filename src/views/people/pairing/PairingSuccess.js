import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSelector} from 'react-redux';

import {SPACING} from '../../../assets/dimensions';
import {getConnectionName} from '../../../domain/connections';
import {selectIsConnectionLimitReached} from '../../../redux/connections/selectors';
import {selectProfile} from '../../../redux/profile/selectors';
import Button from '../../components/Button';
import ConnectionAvatar from '../../components/ConnectionAvatar';
import Icon from '../../components/Icon';
import ProfileAvatar from '../../components/ProfileAvatar';
import Text from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useGoBack} from '../../hooks/useGoBack';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import StatePill from '../StatePill';

const AVATAR_SIZE = 88;

const SCALE_IN = {
  animationName: {
    from: {opacity: 0, transform: [{scale: 0.6}]},
    to: {opacity: 1, transform: [{scale: 1}]},
  },
  animationDuration: 400,
  animationTimingFunction: 'ease-out',
};

const PairingSuccess = ({connection, isReconnect, onAddAnother}) => {
  const goBack = useGoBack();
  const isMotionReduced = useReducedMotion();
  const isLimitReached = useSelector(selectIsConnectionLimitReached);
  const {displayName} = useSelector(selectProfile);
  const title = `You and ${getConnectionName(connection)} are ${isReconnect ? 'reconnected' : 'connected'}`;

  useAnnouncement(title);

  return (
    <>
      <View style={styles.summary}>
        <Animated.View style={[styles.avatars, !isMotionReduced && SCALE_IN]}>
          <ProfileAvatar name={displayName} size={AVATAR_SIZE} />
          <Icon name="heart" size={36} color="accent" />
          <ConnectionAvatar connectionId={connection.id} size={AVATAR_SIZE} />
        </Animated.View>
        <Text role="heading" aria-level={2} variant="figure" align="center">
          {title}
        </Text>
        <StatePill state={connection.state} style={styles.pill} />
        <Text color="secondaryText" align="center">
          {isReconnect
            ? 'Your story carries on where it left off.'
            : 'From now on, the time you spend together saves itself. You can put your phones away.'}
        </Text>
      </View>
      <Button title="Done" onPress={goBack} />
      {!isLimitReached && <Button title="Add another" variant="tonal" onPress={onAddAnother} />}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  avatars: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm},
  pill: {alignSelf: 'center'},
});

export default PairingSuccess;
