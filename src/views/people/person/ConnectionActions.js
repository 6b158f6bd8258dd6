import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {pauseConnection, resumeConnection} from '../../../redux/connections/thunks';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import SectionLabel from '../../components/SectionLabel';
import {useToast} from '../../hooks/useToast';
import RemoveDialog from './RemoveDialog';

const PAUSE_TOGGLES = {
  active: {
    rowProps: {
      title: 'Pause',
      subtitle: 'Stop saving moments for now',
      icon: 'pause-circle-outline',
    },
    changeState: pauseConnection,
    toastMessage: 'Connection paused',
  },
  paused: {
    rowProps: {
      title: 'Resume',
      subtitle: 'Start saving moments again',
      icon: 'play-circle-outline',
    },
    changeState: resumeConnection,
    toastMessage: 'Connection resumed',
  },
};

const ConnectionActions = ({connection}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isRemoveVisible, setIsRemoveVisible] = useState(false);
  const pauseToggle = PAUSE_TOGGLES[connection.state];

  const togglePause = () => {
    dispatch(pauseToggle.changeState(connection.id));
    showToast(pauseToggle.toastMessage);
  };

  return (
    <>
      <SectionLabel>Connection</SectionLabel>
      <ListCard>
        {pauseToggle && (
          <ListRow {...pauseToggle.rowProps} hasChevron={false} onPress={togglePause} />
        )}
        <ListRow
          title="Reconnect"
          subtitle="For a new phone or a fresh install"
          icon="qrcode-scan"
          onPress={() => navigation.navigate('AddConnection', {connectionId: connection.id})}
        />
        <ListRow
          title={connection.state === 'removed' ? 'Delete person and moments' : 'Remove connection'}
          icon="account-remove-outline"
          isDestructive
          onPress={() => setIsRemoveVisible(true)}
        />
      </ListCard>
      {isRemoveVisible && (
        <RemoveDialog connection={connection} onClose={() => setIsRemoveVisible(false)} />
      )}
    </>
  );
};

export default ConnectionActions;
