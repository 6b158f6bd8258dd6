import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

const PeopleScreen = () => (
  <Screen isTab title="People" subtitle="The people you chose">
    <EmptyState
      icon="account-heart-outline"
      title="Nobody here yet"
      message="Next time you’re with someone you love, scan each other’s codes."
    />
  </Screen>
);

export default PeopleScreen;
