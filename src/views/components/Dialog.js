import {KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SPACING} from '../../assets/dimensions';
import {useIsModalShown} from '../hooks/useIsModalShown';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {createStylesHook} from '../theme/createStylesHook';
import IconTile from './IconTile';
import Text from './Text';

/** A centered modal. `children` are stacked below the message; `illustration` replaces `icon`. */
const Dialog = ({
  isVisible,
  icon,
  illustration,
  isDestructive,
  title,
  message,
  closesOnBackdrop = true,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isShown = useIsModalShown(isVisible);
  if (!isShown) {
    return null;
  }
  const tileProps = isDestructive && {color: 'error', backgroundColor: 'errorContainer'};
  const margins = {marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg};

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        {closesOnBackdrop && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <View onAccessibilityEscape={onClose} style={[styles.dialog, margins]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.summary}>
              {icon ? <IconTile name={icon} size={52} {...tileProps} /> : illustration}
              <Text role="heading" aria-level={2} variant="heading" align="center">
                {title}
              </Text>
              {Boolean(message) && (
                <Text color="secondaryText" align="center">
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  summary: {alignItems: 'center', gap: 10, marginBottom: SPACING.md},
}));

export default Dialog;
