import {View} from 'react-native';

import {RADII} from '../../assets/dimensions';
import {createStylesHook} from '../theme/createStylesHook';
import Touchable from './Touchable';

/** A surface. With `onPress` it is one button, and must not contain another. */
const Card = ({isPadded = true, style, ...props}) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, isPadded ? styles.padded : styles.clipped, style]} {...props} />
  );
};

const useStyles = createStylesHook(({colors}) => ({
  card: {
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(43, 33, 30, 0.08)',
  },
  padded: {padding: 14},
  clipped: {overflow: 'hidden'},
}));

export default Card;
