import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectIsKeyMissing} from '../../../redux/detection/selectors';
import Banner from '../../components/Banner';
import {getWaitingText} from '../pairing/getWaitingText';

/** Says why no moments are being saved with this person. */
const ConnectionNotice = ({connection}) => {
  const navigation = useNavigation();
  const isKeyMissing = useSelector(state => selectIsKeyMissing(state, connection.id));
  const openPairing = () => navigation.navigate('AddConnection', {connectionId: connection.id});

  if (connection.pairing) {
    return (
      <Banner
        icon="timer-sand"
        title={getWaitingText(connection)}
        actionTitle="Show my code"
        onAction={openPairing}
      />
    );
  }
  if (isKeyMissing) {
    return (
      <Banner
        icon="link-variant-off"
        title="This phone no longer recognizes theirs"
        message="Scan each other again to keep saving moments. Your story stays."
        actionTitle="Reconnect now"
        onAction={openPairing}
      />
    );
  }
  if (connection.state === 'paused') {
    return (
      <Banner
        tone="neutral"
        icon="pause-circle-outline"
        title="Paused"
        message="Your phones don’t notice each other until you resume."
      />
    );
  }
  if (connection.state === 'removed') {
    return (
      <Banner
        tone="neutral"
        icon="account-off-outline"
        title="Connection removed"
        message="You kept your moments. Reconnect to add to them."
      />
    );
  }
  return null;
};

export default ConnectionNotice;
