import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {selectConnection} from '../../../redux/connections/selectors';
import BadgeSummaryCard from '../../badges/BadgeSummaryCard';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import {openTab} from '../../navigation/tabs';
import NearbyActions from '../../nearby/NearbyActions';
import RecentGreetings from '../../nearby/RecentGreetings';
import ConnectionActions from './ConnectionActions';
import ConnectionNotice from './ConnectionNotice';
import PersonHeader from './PersonHeader';
import PersonPreferences from './PersonPreferences';
import PersonStory from './PersonStory';

const PersonScreen = ({navigation, route}) => {
  const {connectionId} = route.params;
  const isFocused = useIsFocused();
  const connection = useSelector(state => selectConnection(state, connectionId));

  if (!connection) {
    return (
      <Screen>
        {/* Remove also deletes the connection, while the screen is closing. */}
        {isFocused && (
          <EmptyState
            icon="account-off-outline"
            title="This person was removed"
            message="Their moments are no longer on this phone."
          >
            <Button title="Go to People" onPress={() => openTab(navigation, 'People')} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={<PersonHeader connection={connection} />}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit nickname and picture"
          onPress={() => navigation.navigate('EditPerson', {connectionId})}
        />
      }
    >
      <ConnectionNotice connection={connection} />
      <NearbyActions connectionId={connectionId} />
      <PersonStory connection={connection} />
      <BadgeSummaryCard connectionId={connectionId} />
      <RecentGreetings connectionId={connectionId} />
      <PersonPreferences connection={connection} />
      <ConnectionActions connection={connection} />
    </Screen>
  );
};

export default PersonScreen;
