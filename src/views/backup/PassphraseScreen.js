import {useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {MIN_PASSPHRASE_LENGTH} from '../../backup/passphrase';
import {selectHasPassphrase} from '../../redux/backup/selectors';
import {setPassphrase} from '../../redux/backup/setupThunks';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Screen from '../components/Screen';
import Text from '../components/Text';
import {useToast} from '../hooks/useToast';
import FailureBanner from './FailureBanner';
import SecretField from './SecretField';
import {useBackUp} from './useBackUp';
import {useBackupTask} from './useBackupTask';
import {useFormFields} from './useFormFields';

/** With the parameter `destination`, a backup to it follows. */
const PassphraseScreen = ({navigation, route}) => {
  const showToast = useToast();
  const backUp = useBackUp();
  // The text does not change while the screen closes after the first passphrase is saved.
  const [isChange] = useState(useSelector(selectHasPassphrase));
  const task = useBackupTask();
  const {values, getFieldProps} = useFormFields({passphrase: '', confirmation: ''}, task);
  const confirmationRef = useRef(null);
  const destination = route.params?.destination;

  const submit = () =>
    task.runTask(setPassphrase(values.passphrase, values.confirmation), () => {
      navigation.goBack();
      if (destination) {
        backUp(destination);
      } else {
        showToast('Passphrase saved');
      }
    });

  const buttonTitle = destination ? 'Save and back up' : 'Save passphrase';

  return (
    <Screen
      title={isChange ? 'New passphrase' : 'Set a passphrase'}
      footer={<Button title={buttonTitle} isBusy={task.isRunning} onPress={submit} />}
    >
      <FailureBanner failure={task.failure} />
      <Banner
        icon="key-outline"
        title="It can’t be recovered"
        message="Without it, nobody can open your backup, not even you. Keep it in a password manager or on paper."
      />
      <SecretField
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. A few unrelated words work well.`}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationRef.current.focus()}
        {...getFieldProps('passphrase')}
      />
      <SecretField
        ref={confirmationRef}
        label="Passphrase again"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submit}
        {...getFieldProps('confirmation')}
      />
      {isChange && (
        <Text variant="caption" color="secondaryText">
          Backups you’ve already made keep their old passphrase. The next one starts from scratch.
        </Text>
      )}
    </Screen>
  );
};

export default PassphraseScreen;
