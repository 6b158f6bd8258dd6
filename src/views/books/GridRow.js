import {StyleSheet, View} from 'react-native';

/** One row of `columnCount` equal cells. Cells are keyed by index, so that a list can recycle them. */
const GridRow = ({items, columnCount, renderItem, style}) => (
  <View style={[styles.row, style]}>
    {Array.from({length: columnCount}, (_, index) => (
      <View key={index} style={styles.cell}>
        {index < items.length && renderItem(items[index])}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});

export default GridRow;
