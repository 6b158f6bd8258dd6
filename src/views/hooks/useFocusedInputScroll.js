import {useCallback, useEffect, useRef} from 'react';
import {Keyboard, TextInput} from 'react-native';

import {useModalQueue} from './useModalQueue';

// Leaves room for the error and counter line below a field.
const INPUT_MARGIN = 48;

/** Returns ScrollView props that reveal the focused input when the keyboard shrinks the view. */
export const useFocusedInputScroll = () => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const [modalIds] = useModalQueue();
  const isModalOpen = modalIds.length > 0;

  const revealFocusedInput = useCallback(() => {
    // An input in a Modal is a descendant too, but is measured from the top of its Modal.
    if (isModalOpen || !Keyboard.isVisible() || !contentRef.current) {
      return;
    }
    const scrollToInput = (x, y, width, height) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, y + height + INPUT_MARGIN - viewportHeightRef.current),
      });
    // The measurement fails, and nothing scrolls, for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
  }, [isModalOpen]);

  // iOS resizes the view before keyboardDidShow, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  const onLayout = event => {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    revealFocusedInput();
  };

  return {ref: scrollRef, innerViewRef: contentRef, onLayout};
};
