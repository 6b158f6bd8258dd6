import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADII, SPACING} from '../../assets/dimensions';
import {useFocusedInputScroll} from '../hooks/useFocusedInputScroll';
import {createStylesHook} from '../theme/createStylesHook';
import Header from './Header';
import WriteFailureNotice from './WriteFailureNotice';

/**
 * The frame of a screen: a header, then a content sheet that scrolls and avoids the keyboard.
 *
 * - `isTab`: a large title, no back button, and no bottom inset, which the tab bar has.
 * - `title`, `subtitle`, `actions`, `hasBackButton`, `onBack`: the header's bar.
 * - `titleContent` replaces the title, and `header` goes below the bar.
 * - `isScrollable={false}`: for a virtualized list, which brings its own padding.
 * - `footer`: stays below the content and above the keyboard.
 */
const Screen = ({header, isScrollable = true, footer, children, ...headerProps}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  // Scrolling content runs under the home indicator, and anything else ends above it.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;
  const sheetInset = bottomInset - scrollInset;

  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-sheetInset}
        style={styles.fill}
      >
        <Header {...headerProps}>{header}</Header>
        <View style={[styles.sheet, {paddingBottom: sheetInset}]}>
          <WriteFailureNotice />
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.scrollContent,
                {paddingBottom: SPACING.lg + scrollInset},
              ]}
              {...scrollProps}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.header},
  fill: {flex: 1},
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  scrollContent: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg},
  footer: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
}));

export default Screen;
