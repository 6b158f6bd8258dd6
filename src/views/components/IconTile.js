import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/useTheme';
import Icon from './Icon';

const IconTile = ({
  name,
  size = 36,
  color = 'onPrimaryContainer',
  backgroundColor = 'primaryContainer',
  style,
}) => {
  const {colors} = useTheme();
  const frame = {width: size, height: size, borderRadius: size * 0.28};

  return (
    <View style={[styles.tile, frame, {backgroundColor: colors[backgroundColor]}, style]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
