import {ScrollView, StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';

/** Chips that wrap, or with `isScrollable` one line that scrolls across the screen's margins. */
const ChipRow = ({label, role = 'group', isScrollable = false, style, children}) =>
  isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, style]}
    >
      <View role={role} aria-label={label} style={[styles.row, styles.scrollContent]}>
        {children}
      </View>
    </ScrollView>
  ) : (
    <View role={role} aria-label={label} style={[styles.row, styles.wrapping, style]}>
      {children}
    </View>
  );

const styles = StyleSheet.create({
  row: {flexDirection: 'row', columnGap: SPACING.sm},
  wrapping: {flexWrap: 'wrap'},
  scroll: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg},
  scrollContent: {paddingHorizontal: SPACING.lg},
});

export default ChipRow;
