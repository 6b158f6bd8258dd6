import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {RADII, SPACING} from '../../assets/dimensions';
import {toastDismissed} from '../../redux/session/slice';
import {useIsLocked} from '../hooks/useIsLocked';
import {useKeyboardHeight} from '../hooks/useKeyboardHeight';
import {useServices} from '../hooks/useServices';
import {createStylesHook} from '../theme/createStylesHook';
import Text from './Text';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

/** Shows `session.toast`. It is mounted once; screens call useToast. */
const Toast = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const {clock} = useServices();
  const isLocked = useIsLocked();
  // A toast can name a person, and a screen reader announces it even when it is hidden.
  const toast = useSelector(state => (isLocked ? null : state.session.toast));

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
      return clock.setTimer(() => dispatch(toastDismissed()), durationMs);
    }
  }, [toast, clock, dispatch]);

  if (!toast) {
    return null;
  }

  return (
    <View style={[styles.frame, {bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET}]}>
      <Text role="status" variant="label" color="background" align="center" style={styles.toast}>
        {toast.message}
      </Text>
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  frame: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    overflow: 'hidden',
    paddingHorizontal: 18,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
  },
}));

export default Toast;
