import {useState} from 'react';
import {useSelector} from 'react-redux';

import {formatCount} from '../../domain/format';
import {restoreBackup} from '../../redux/backup/restoreThunks';
import {selectIsOnboarded} from '../../redux/profile/selectors';
import Button from '../components/Button';
import ChoiceRow from '../components/ChoiceRow';
import ConfirmDialog from '../components/ConfirmDialog';
import ListCard from '../components/ListCard';
import Screen from '../components/Screen';
import Text from '../components/Text';
import {useTimeFormat} from '../hooks/useTimeFormat';
import FailureBanner from './FailureBanner';
import StepIntroduction from './StepIntroduction';
import TransferProgress from './TransferProgress';
import {useBackupTask} from './useBackupTask';
import {useConfirmation} from './useConfirmation';

const formatMediaCount = count => formatCount(count, 'photo or clip', 'photos and clips');

/** After a restore the navigator replaces this screen, so success needs no handler. */
const BackupChoiceStep = ({backups}) => {
  const hasData = useSelector(selectIsOnboarded);
  const {formatDate, formatTime} = useTimeFormat();
  const [selectedBackup, setSelectedBackup] = useState(backups[0]);
  const {runTask, isRunning, failure} = useBackupTask();
  const [replacement, requestReplacement] = useConfirmation();
  const [partialRestore, requestPartialRestore] = useConfirmation();

  const restore = () =>
    runTask(
      restoreBackup(selectedBackup, {
        confirmReplacement: () => !hasData || requestReplacement(),
        confirmPartialRestore: requestPartialRestore,
      }),
    );

  const footer =
    isRunning && !replacement && !partialRestore ? (
      <TransferProgress title="Restoring" />
    ) : (
      <Button title="Restore this backup" onPress={restore} />
    );

  return (
    <Screen title="Restore" footer={footer}>
      <FailureBanner failure={failure} />
      <StepIntroduction
        icon="lock-open-variant-outline"
        title={backups.length > 1 ? 'Choose a backup' : 'Ready to restore'}
        message="Afterwards you choose with whom automatic moments resume."
      />
      <ListCard role="radiogroup" aria-label="Backups">
        {backups.map(backup => {
          const {id, createdAt, momentCount, mediaCount} = backup.commit;
          return (
            <ChoiceRow
              key={id}
              icon="backup-restore"
              title={`${formatDate(createdAt, 'medium')}, ${formatTime(createdAt)}`}
              subtitle={`${formatCount(momentCount, 'moment')} · ${formatMediaCount(mediaCount)}`}
              isSelected={backup === selectedBackup}
              onPress={() => isRunning || setSelectedBackup(backup)}
            />
          );
        })}
      </ListCard>
      <Text variant="caption" color="secondaryText" align="center">
        New backups will use this backup’s passphrase.
      </Text>
      {replacement && (
        <ConfirmDialog
          isVisible
          isDestructive
          icon="backup-restore"
          title="Replace everything on this phone?"
          message="Moments, notes, photos and people that aren’t in this backup will be gone. This can’t be undone."
          confirmTitle="Replace and restore"
          onConfirm={() => replacement.answer(true)}
          onCancel={() => replacement.answer(false)}
        />
      )}
      {partialRestore && (
        <ConfirmDialog
          isVisible
          closesOnBackdrop={false}
          icon="image-broken-variant"
          title={`${formatMediaCount(partialRestore.subject)} can’t be restored`}
          message={`That part of the backup is damaged or cut short. All moments and notes are fine.${hasData ? ' Where this phone still has the original, it’s kept.' : ''}`}
          confirmTitle="Restore the rest"
          onConfirm={() => partialRestore.answer(true)}
          onCancel={() => partialRestore.answer(false)}
        />
      )}
    </Screen>
  );
};

export default BackupChoiceStep;
