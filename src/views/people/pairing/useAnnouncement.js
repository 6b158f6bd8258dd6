import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsLocked} from '../../hooks/useIsLocked';

/** Announces `text` to a screen reader, after the app is unlocked if it is locked. */
export const useAnnouncement = text => {
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!isLocked) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isLocked]);
};
