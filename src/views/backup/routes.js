import BackupScreen from './BackupScreen';
import ConnectDriveScreen from './ConnectDriveScreen';
import PassphraseScreen from './PassphraseScreen';
import RestoreBackupScreen from './RestoreBackupScreen';
import RestoreSourceScreen from './RestoreSourceScreen';

/** These routes also exist before onboarding. */
export const restoreRoutes = {
  Restore: RestoreSourceScreen,
  RestoreBackup: RestoreBackupScreen,
  ConnectDrive: ConnectDriveScreen,
};

export const backupRoutes = {
  Backup: BackupScreen,
  BackupPassphrase: PassphraseScreen,
  ...restoreRoutes,
};
