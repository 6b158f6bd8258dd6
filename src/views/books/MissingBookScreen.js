import {useNavigation} from '@react-navigation/native';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {openTab} from '../navigation/tabs';

/** Replaces a screen whose last moment was deleted or moved while it was open. */
const MissingBookScreen = ({title}) => {
  const navigation = useNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        icon="book-open-blank-variant-outline"
        title="Nothing here now"
        message="There are no moments left from this time."
      >
        <Button title="Go to Books" onPress={() => openTab(navigation, 'Books')} />
      </EmptyState>
    </Screen>
  );
};

export default MissingBookScreen;
