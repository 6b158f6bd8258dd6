import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsLockEnabled} from '../../redux/lock/selectors';
import {disableAppLock, enableAppLock} from '../../redux/lock/thunks';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import SwitchRow from '../components/SwitchRow';
import {useServices} from '../hooks/useServices';
import {useToast} from '../hooks/useToast';

const LAST_API_LEVEL_WITHOUT_PASSCODE_PROMPT = 29;

const AppLockRow = () => {
  const dispatch = useDispatch();
  const {platform} = useServices();
  const showToast = useToast();
  const isEnabled = useSelector(selectIsLockEnabled);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const requiredMethod =
    platform.os === 'android' && platform.apiLevel <= LAST_API_LEVEL_WITHOUT_PASSCODE_PROMPT
      ? 'a fingerprint'
      : 'a passcode';

  const enableLock = async () => {
    const result = await dispatch(enableAppLock());
    setIsUnavailable(result === 'unavailable');
    if (result === 'accepted') {
      showToast('App lock is on, and notifications show no names');
    }
  };

  return (
    <>
      <SwitchRow
        icon="fingerprint"
        title="App lock"
        value={isEnabled}
        onValueChange={value => (value ? enableLock() : dispatch(disableAppLock()))}
      />
      <Dialog
        isVisible={isUnavailable}
        icon="cellphone-lock"
        title="Set a screen lock first"
        message={`App lock uses your phone’s own lock. Add ${requiredMethod} in your phone’s settings, then come back and turn it on.`}
        onClose={() => setIsUnavailable(false)}
      >
        <Button title="OK" onPress={() => setIsUnavailable(false)} />
      </Dialog>
    </>
  );
};

export default AppLockRow;
