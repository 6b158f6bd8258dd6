import {StyleSheet, View} from 'react-native';

import Icon from '../../components/Icon';

/** Decorative: the card's label names the same `marks`. */
const MarkIcons = ({marks}) => (
  <View style={styles.row}>
    {marks.map(({icon, color = 'secondaryText'}) => (
      <Icon key={icon} name={icon} size={16} color={color} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 3},
});

export default MarkIcons;
