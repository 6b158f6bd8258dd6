import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {recordClip} from '../../../redux/media/clipThunks';

/**
 * `progress` is `{elapsedMs, levels}` during a recording, and otherwise null. `record()` resolves
 * to whether a clip was attached. Leaving the screen stops the recording and keeps it.
 */
export const useClipRecorder = momentId => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  const stop = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const record = async () => {
    // The screen can be left while the permission is being checked.
    if (!navigation.isFocused()) {
      return false;
    }
    controllerRef.current = new AbortController();
    setProgress({elapsedMs: 0, levels: []});
    try {
      const {signal} = controllerRef.current;
      await dispatch(recordClip(momentId, {signal, onProgress: setProgress}));
      return true;
    } finally {
      setProgress(null);
    }
  };

  return {progress, record, stop};
};
