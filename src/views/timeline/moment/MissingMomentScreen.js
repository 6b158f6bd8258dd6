import {useNavigation} from '@react-navigation/native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import {openTab} from '../../navigation/tabs';

const MissingMomentScreen = () => {
  const navigation = useNavigation();

  return (
    <Screen title="Moment">
      <EmptyState
        icon="clock-remove-outline"
        title="This moment is no longer here"
        message="It was deleted, or it lasted less than 2 minutes and wasn’t kept."
      >
        <Button title="Go to Timeline" onPress={() => openTab(navigation, 'Timeline')} />
      </EmptyState>
    </Screen>
  );
};

export default MissingMomentScreen;
