import {useDispatch} from 'react-redux';

import {isConnected} from '../../../domain/connections';
import {connectionChanged} from '../../../redux/connections/slice';
import ListCard from '../../components/ListCard';
import SectionLabel from '../../components/SectionLabel';
import SwitchRow from '../../components/SwitchRow';
import FindAllowedRow from '../../nearby/FindAllowedRow';

const PersonPreferences = ({connection}) => {
  const dispatch = useDispatch();
  const saveChanges = changes =>
    dispatch(connectionChanged({connectionId: connection.id, changes}));

  return (
    <>
      <SectionLabel>Preferences</SectionLabel>
      <ListCard>
        {isConnected(connection) && (
          <SwitchRow
            title="Mute moments"
            subtitle="Save them without a notification"
            icon="bell-off-outline"
            value={connection.isMuted}
            onValueChange={isMuted => saveChanges({isMuted})}
          />
        )}
        <SwitchRow
          title="Hide from highlights"
          subtitle="And from default covers and posters. Nothing is deleted."
          icon="eye-off-outline"
          value={connection.isHidden}
          onValueChange={isHidden => saveChanges({isHidden})}
        />
        {isConnected(connection) && <FindAllowedRow connectionId={connection.id} />}
      </ListCard>
    </>
  );
};

export default PersonPreferences;
