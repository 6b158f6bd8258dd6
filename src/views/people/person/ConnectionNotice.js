import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {resumeConnection} from '../../../redux/connections/thunks';
import {selectIsKeyMissing} from '../../../redux/detection/selectors';
import Banner from '../../components/Banner';
import {getWaitingText} from '../pairing/getWaitingText';

/** Says why no moments are being saved with this person. */
const ConnectionNotice = ({connection}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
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
        actionTitle="Resume now"
        onAction={() => dispatch(resumeConnection(connection.id))}
      />
    );
  }
  if (connection.state === 'removed') {
    return (
      <Banner
        tone="neutral"
        icon="account-off-outline"
        title="Connection removed"
        message="No new moments are saved until you both scan again."
        actionTitle="Reconnect now"
        onAction={openPairing}
      />
    );
  }
  return null;
};

export default ConnectionNotice;
