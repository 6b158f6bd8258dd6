import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsLocked} from './useIsLocked';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Has a screen reader speak `message` when it appears or changes. iOS has no live regions. */
export const useAnnouncement = message => {
  const isLocked = useIsLocked();
  const isScreenFocused = useIsScreenFocused();
  const visibleMessage = isScreenFocused && !isLocked && message;

  useEffect(() => {
    if (visibleMessage) {
      AccessibilityInfo.announceForAccessibility(visibleMessage);
    }
  }, [visibleMessage]);
};
