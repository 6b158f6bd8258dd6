import {StyleSheet} from 'react-native';

import {MIN_TOUCH_SIZE, RADII} from '../../assets/dimensions';
import {useAsyncAction} from '../hooks/useAsyncAction';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is required. The default color suits the header. */
const IconButton = ({icon, color = 'onHeader', size = 24, onPress, style, ...touchableProps}) => {
  const [runAction] = useAsyncAction(onPress);

  return (
    <Touchable onPress={() => void runAction()} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.round,
  },
});

export default IconButton;
