import {useRef} from 'react';
import {useSelector} from 'react-redux';

import {selectDrive} from '../../redux/backup/selectors';
import {connectDrive} from '../../redux/backup/setupThunks';
import Button from '../components/Button';
import Screen from '../components/Screen';
import Text from '../components/Text';
import TextField from '../components/TextField';
import {useToast} from '../hooks/useToast';
import FailureBanner from './FailureBanner';
import SecretField from './SecretField';
import {useBackupTask} from './useBackupTask';
import {useFormFields} from './useFormFields';

const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
};

/** With the parameter `isForRestore`, the screen continues to the drive's backup. */
const ConnectDriveScreen = ({navigation, route}) => {
  const showToast = useToast();
  const drive = useSelector(selectDrive);
  const task = useBackupTask();
  const initialValues = {address: drive?.url ?? '', username: drive?.username ?? '', password: ''};
  const {values, getFieldProps} = useFormFields(initialValues, task);
  const usernameRef = useRef(null);
  const passwordRef = useRef(null);

  const submit = () =>
    task.runTask(connectDrive(values), () => {
      showToast('Drive connected');
      if (route.params?.isForRestore) {
        navigation.replace('RestoreBackup');
      } else {
        navigation.goBack();
      }
    });

  return (
    <Screen
      title="Connect a drive"
      footer={<Button title="Connect" isBusy={task.isRunning} onPress={submit} />}
    >
      <FailureBanner failure={task.failure} />
      <Text color="secondaryText">
        Nextcloud, ownCloud, pCloud, Koofr and most home servers have a WebDAV address. The drive
        only ever sees encrypted data.
      </Text>
      <TextField
        label="WebDAV address"
        placeholder="https://"
        inputMode="url"
        {...LITERAL_INPUT_PROPS}
        onSubmitEditing={() => usernameRef.current.focus()}
        {...getFieldProps('address')}
      />
      <TextField
        ref={usernameRef}
        label="User name"
        inputMode="email"
        autoComplete="username"
        {...LITERAL_INPUT_PROPS}
        onSubmitEditing={() => passwordRef.current.focus()}
        {...getFieldProps('username')}
      />
      <SecretField
        ref={passwordRef}
        label="App password"
        hint="Create one in your drive’s security settings."
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
        {...getFieldProps('password')}
      />
    </Screen>
  );
};

export default ConnectDriveScreen;
