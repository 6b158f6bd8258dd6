import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

const TimelineScreen = ({navigation}) => (
  <Screen isTab title="Timeline">
    <EmptyState
      title="Connect with someone to start"
      message="Scan each other’s codes once. After that, your time together shows up here by itself."
    >
      <Button
        title="Go to People"
        icon="account-multiple-outline"
        onPress={() => navigation.navigate('People')}
      />
    </EmptyState>
  </Screen>
);

export default TimelineScreen;
