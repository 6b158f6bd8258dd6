import BackupSettingsRow from '../backup/BackupSettingsRow';
import BadgesSettingsRow from '../badges/BadgesSettingsRow';
import ListCard from '../components/ListCard';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import AppLockRow from '../lock/AppLockRow';
import DetectionStatusRow from '../nearby/detection/DetectionStatusRow';
import DeleteAllDataRow from './DeleteAllDataRow';
import DetectionRow from './DetectionRow';
import NotificationsRow from './NotificationsRow';
import ProfileCard from './ProfileCard';
import RegenerateCodeRow from './RegenerateCodeRow';

const SettingsScreen = ({navigation}) => (
  <Screen isTab title="Settings">
    <ProfileCard />
    <ListCard>
      <BadgesSettingsRow />
      <ListRow
        icon="palette-outline"
        title="Appearance"
        onPress={() => navigation.navigate('Appearance')}
      />
    </ListCard>
    <SectionLabel>Moments</SectionLabel>
    <ListCard>
      <DetectionRow />
      <DetectionStatusRow />
      <NotificationsRow />
    </ListCard>
    <SectionLabel>Privacy</SectionLabel>
    <ListCard>
      <AppLockRow />
      <RegenerateCodeRow />
      <ListRow
        icon="shield-check-outline"
        title="Your privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListCard>
    <SectionLabel>Your data</SectionLabel>
    <ListCard>
      <BackupSettingsRow />
      <ListRow icon="export-variant" title="Export" onPress={() => navigation.navigate('Export')} />
      <DeleteAllDataRow />
    </ListCard>
  </Screen>
);

export default SettingsScreen;
