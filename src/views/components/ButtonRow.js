import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../assets/dimensions';

/** Lays buttons side by side, and stacks them when their titles do not fit. */
const ButtonRow = ({children}) => (
  <View style={styles.row}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  cell: {flexGrow: 1, minWidth: '34%', maxWidth: '100%'},
});

export default ButtonRow;
