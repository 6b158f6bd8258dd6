import {View} from 'react-native';

import {SPACING} from '../../../assets/dimensions';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import {createStylesHook} from '../../theme/createStylesHook';

/** The frame of a clip and of the recorder: a round button with `buttonProps`, then `children`. */
const ClipCard = ({buttonProps, children}) => {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <IconButton color="onPrimary" style={styles.button} {...buttonProps} />
      <View style={styles.content}>{children}</View>
    </Card>
  );
};

const useStyles = createStylesHook(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 10},
  button: {backgroundColor: colors.primary},
  content: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
}));

export default ClipCard;
