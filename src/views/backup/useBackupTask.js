import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';

import {cancellationRequested} from '../../redux/backup/activitySlice';

/**
 * Runs backup thunks that belong to one screen: leaving the screen cancels them.
 * `runTask(thunk, onSuccess)` keeps a rejection in `failure`, and ignores a call while one runs.
 */
export const useBackupTask = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [failure, setFailure] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isRunningRef.current) {
          dispatch(cancellationRequested());
        }
      }),
    [navigation, dispatch],
  );

  const runTask = async (thunk, onSuccess) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    // The keyboard would cover the progress or the failure.
    Keyboard.dismiss();
    setIsRunning(true);
    setFailure(null);
    let result;
    try {
      result = await dispatch(thunk);
    } catch ({code, details}) {
      setFailure(code === 'CANCELED' ? null : {code, details});
      return;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
    onSuccess?.(result);
  };

  return {runTask, isRunning, failure, clearFailure: () => setFailure(null)};
};
