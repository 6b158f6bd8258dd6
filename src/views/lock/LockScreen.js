import {useCallback, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {selectShouldPromptForUnlock} from '../../redux/lock/selectors';
import {unlockApp} from '../../redux/lock/thunks';
import BrandMessage from '../components/BrandMessage';
import Button from '../components/Button';
import {useServices} from '../hooks/useServices';
import LockWindow from './LockWindow';

const LockScreen = () => {
  const dispatch = useDispatch();
  const {reportError} = useServices();
  const shouldPrompt = useSelector(selectShouldPromptForUnlock);
  const [status, setStatus] = useState('idle');

  const requestUnlock = useCallback(async () => {
    setStatus('pending');
    try {
      await dispatch(unlockApp());
      setStatus('idle');
    } catch (error) {
      reportError(error);
      setStatus('failed');
    }
  }, [dispatch, reportError]);

  useEffect(() => {
    if (shouldPrompt) {
      requestUnlock();
    }
  }, [shouldPrompt, requestUnlock]);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <LockWindow>
      <BrandMessage
        title="Nearkeep is locked"
        message={
          status === 'failed'
            ? 'Your phone couldn’t check that it’s you. Try again, or lock and unlock your phone first.'
            : 'Your moments are for your eyes only.'
        }
      >
        <Button
          title="Unlock"
          icon="fingerprint"
          variant="inverse"
          isBusy={status === 'pending'}
          onPress={requestUnlock}
        />
      </BrandMessage>
    </LockWindow>
  );
};

export default LockScreen;
