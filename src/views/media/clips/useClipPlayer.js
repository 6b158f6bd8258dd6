import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

import {useServices} from '../../hooks/useServices';

/**
 * Plays one clip at a time. `playback` is `{clipId, elapsedMs}` or null. Leaving the screen or the
 * app stops it.
 */
export const useClipPlayer = () => {
  const {appState, audio, reportError, storage} = useServices();
  const [playback, setPlayback] = useState(null);
  // Identifies the latest play() call, so that late events of an earlier one are ignored.
  const requestRef = useRef(null);

  const stop = useCallback(() => {
    if (requestRef.current) {
      requestRef.current = null;
      setPlayback(null);
      audio.stopPlayback().catch(reportError);
    }
  }, [audio, reportError]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appState.subscribe(state => state !== 'active' && stop());
      return () => {
        unsubscribe();
        stop();
      };
    }, [appState, stop]),
  );

  const play = async clip => {
    const request = {clipId: clip.id};
    const isCurrent = () => requestRef.current === request;
    const finish = () => isCurrent() && stop();
    requestRef.current = request;
    setPlayback({...request, elapsedMs: 0});
    try {
      await audio.startPlayback({
        path: storage.getMediaPath(clip.fileName),
        onProgress: ({elapsedMs}) => isCurrent() && setPlayback({...request, elapsedMs}),
        onEnd: finish,
      });
    } catch (error) {
      finish();
      throw error;
    }
  };

  return {playback, play, stop};
};
