import {useNavigation} from '@react-navigation/native';

import {findBackups} from '../../redux/backup/restoreThunks';
import Button from '../components/Button';
import Screen from '../components/Screen';
import FailureBanner from './FailureBanner';
import SecretField from './SecretField';
import StepIntroduction from './StepIntroduction';
import {useBackupTask} from './useBackupTask';
import {useFormFields} from './useFormFields';

const UnlockStep = ({filePath, onUnlock}) => {
  const navigation = useNavigation();
  const task = useBackupTask();
  const {values, getFieldProps} = useFormFields({passphrase: ''}, task);

  const submit = () => task.runTask(findBackups({filePath, ...values}), onUnlock);

  const reconnect = () => {
    task.clearFailure();
    navigation.navigate('ConnectDrive');
  };

  return (
    <Screen
      title="Unlock your backup"
      footer={<Button title="Continue" isBusy={task.isRunning} onPress={submit} />}
    >
      <FailureBanner failure={task.failure} onReconnect={reconnect} />
      <StepIntroduction
        icon="lock-outline"
        title="Enter its passphrase"
        message="It’s the one you chose for your backups. Nothing on this phone changes yet."
      />
      <SecretField
        label="Passphrase"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
        {...getFieldProps('passphrase')}
      />
    </Screen>
  );
};

export default UnlockStep;
