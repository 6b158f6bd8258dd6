import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

const subscribeToKeyboard = listener => {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map(eventName =>
    Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach(subscription => subscription.remove());
};

const getKeyboardHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** Returns 0 while the keyboard is hidden. */
export const useKeyboardHeight = () => useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
