import Button from '../components/Button';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';

const HowItWorksScreen = ({navigation}) => (
  <Screen
    title="How it works"
    footer={<Button title="Continue" onPress={() => navigation.navigate('Name')} />}
  >
    <ListCard>
      <ListRow
        icon="qrcode-scan"
        title="You both say yes"
        subtitle="You each have Nearkeep and scan the other’s code. Either of you can pause or end it."
      />
      <ListRow
        icon="timeline-text-outline"
        title="Put your phone away"
        subtitle="When you’re near each other, a moment saves itself, even with the app closed. Add a note or a photo if you like."
      />
    </ListCard>
    <SectionLabel>What stays private</SectionLabel>
    <ListCard>
      <ListRow
        icon="bluetooth"
        title="What Bluetooth sends"
        subtitle="Short codes that change every 15 minutes and that only your people can recognize. Never your name, location, notes or photos."
      />
      <ListRow
        icon="cellphone-lock"
        title="Only on this phone"
        subtitle="Your phone’s own backups and transfers leave Nearkeep out. To keep your moments when you change phones, make a backup in Settings."
      />
    </ListCard>
  </Screen>
);

export default HowItWorksScreen;
