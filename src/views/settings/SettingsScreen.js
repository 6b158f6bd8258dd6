import BackupSettingsRow from '../backup/BackupSettingsRow';
import BadgesSettingsRow from '../badges/BadgesSettingsRow';
import ListCard from '../components/ListCard';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import DetectionStatusRow from '../nearby/detection/DetectionStatusRow';
import DeleteAllDataRow from './DeleteAllDataRow';
import DetectionRow from './DetectionRow';
import NotificationsRow from './NotificationsRow';
import ProfileCard from './ProfileCard';
import RegenerateCodeRow from './RegenerateCodeRow';

const SettingsScreen = () => (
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
      <RegenerateCodeRow />
    </ListCard>
    <ListCard>
      <DeleteAllDataRow />
    </ListCard>
  </Screen>
);

export default SettingsScreen;
