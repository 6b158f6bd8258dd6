import {useEffect, useRef} from 'react';
import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';

import {RADII, SPACING} from '../../assets/dimensions';
import {useIsModalShown} from '../hooks/useIsModalShown';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {createStylesHook} from '../theme/createStylesHook';
import IconButton from './IconButton';
import Text from './Text';

/**
 * `children` scroll, and `footer` stays above the keyboard. The app lock unmounts both, so a draft
 * belongs in the state of the component that renders the sheet.
 */
const BottomSheet = ({isVisible, title, subtitle, footer, onClose, children}) => {
  const styles = useStyles();
  const sheetRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const {height: windowHeight} = useWindowDimensions();
  const isShown = useIsModalShown(isVisible);

  useEffect(() => {
    if (isShown) {
      sheetRef.current.show();
    }
  }, [isShown, windowHeight]);

  if (!isShown) {
    return null;
  }

  return (
    <ActionSheet
      // ActionSheet keeps its old position when the window is resized, as in split screen.
      key={windowHeight}
      ref={sheetRef}
      testID="bottom-sheet"
      gestureEnabled
      animated={!isMotionReduced}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.5}
      backdropProps={{'aria-hidden': true, tabIndex: -1}}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
      onClose={() => onClose()}
    >
      <View onAccessibilityEscape={onClose} style={styles.body}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="secondaryText" maxScale={1.4}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  indicator: {width: 40, height: 4, marginTop: 10, backgroundColor: colors.outline, opacity: 0.5},
  body: {flexShrink: 1, paddingBottom: SPACING.sm},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  titles: {flex: 1},
  content: {gap: SPACING.md, paddingHorizontal: 20, paddingVertical: SPACING.sm},
  footer: {gap: SPACING.sm, paddingHorizontal: 20, paddingVertical: SPACING.sm},
}));

export default BottomSheet;
