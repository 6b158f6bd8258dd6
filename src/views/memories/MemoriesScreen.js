import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

const MemoriesScreen = ({navigation}) => (
  <Screen isTab title="Memories" subtitle="The moments you added to">
    <EmptyState
      icon="heart-outline"
      title="No memories yet"
      message="Add a photo or a note to a moment, and it shows up here."
    >
      <Button title="Go to Timeline" onPress={() => navigation.navigate('Timeline')} />
    </EmptyState>
  </Screen>
);

export default MemoriesScreen;
