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
    <SectionLabel>Moments</SectionLabel>
    <ListCard>
      <DetectionRow />
      <DetectionStatusRow />
      <NotificationsRow />
      <BadgesSettingsRow />
    </ListCard>
    <SectionLabel>Privacy</SectionLabel>
    <ListCard>
      <BackupSettingsRow />
      <AppLockRow />
      <RegenerateCodeRow />
      <ListRow
        icon="shield-check-outline"
        title="Your privacy"
        onPress={() => navigation.navigate('Privacy')}
      />
    </ListCard>
    <ListCard>
      <ListRow
        icon="palette-outline"
        title="Appearance"
        onPress={() => navigation.navigate('Appearance')}
      />
      <ListRow icon="export-variant" title="Export" onPress={() => navigation.navigate('Export')} />
      <DeleteAllDataRow />
    </ListCard>
  </Screen>
);

export default SettingsScreen;
