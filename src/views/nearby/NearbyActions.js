import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {SPACING} from '../../assets/dimensions';
import {isRunning} from '../../domain/finds';
import {formatCountdown} from '../../domain/format';
import {selectConnection} from '../../redux/connections/selectors';
import {selectCanExchangeMessages} from '../../redux/detection/messageSelectors';
import {selectFind} from '../../redux/finds/selectors';
import {requestFind} from '../../redux/finds/thunks';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Text from '../components/Text';
import {useConnectionName} from '../hooks/useConnectionName';
import DetectionBanner from './DetectionBanner';
import {useSayHi} from './greetings/useSayHi';

const getSayHiHint = ({canSayHi, isSending, waitMs}, name) => {
  if (isSending) {
    return `Reaching ${name}’s phone…`;
  }
  if (waitMs > 0) {
    return `You can say hi again in ${formatCountdown(waitMs)}`;
  }
  return canSayHi ? null : `You can say hi when ${name} is nearby`;
};

/** Say hi and Request Find. It renders nothing unless the connection is active. */
const NearbyActions = ({connectionId}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const name = useConnectionName(connectionId);
  const greeting = useSayHi(connectionId);
  const isActive = useSelector(state => selectConnection(state, connectionId)?.state === 'active');
  const canExchange = useSelector(state => selectCanExchangeMessages(state, connectionId));
  const isFindRunning = useSelector(state => isRunning(selectFind(state, connectionId)));
  if (!isActive) {
    return null;
  }
  const hint = canExchange && getSayHiHint(greeting, name);

  const openFind = () => {
    dispatch(requestFind(connectionId));
    navigation.navigate('Find', {connectionId});
  };

  return (
    <View style={styles.actions}>
      <DetectionBanner title="Say hi and Find are off" isBlockingOnly />
      <ButtonRow>
        <Button
          title="Say hi"
          icon="hand-wave-outline"
          isDisabled={!greeting.canSayHi}
          isBusy={greeting.isSending}
          onPress={greeting.sendHi}
        />
        <Button
          title={isFindRunning ? 'Open Find' : 'Request Find'}
          icon="radar"
          variant="tonal"
          isDisabled={!canExchange}
          onPress={openFind}
        />
      </ButtonRow>
      {hint && (
        <Text variant="caption" color="secondaryText" align="center">
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {gap: SPACING.sm},
});

export default NearbyActions;
