import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {RADII, SPACING} from '../../assets/dimensions';
import {selectConnectedPeople} from '../../redux/timeline/selectors';
import IconButton from '../components/IconButton';
import {createStylesHook} from '../theme/createStylesHook';

export const ADD_BUTTON_SIZE = 52;

const AddMomentButton = ({connectionId}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  if (useSelector(selectConnectedPeople).length === 0) {
    return null;
  }

  return (
    <IconButton
      icon="plus"
      label="Add a missed moment"
      color="onPrimary"
      onPress={() => navigation.navigate('AddMoment', {connectionId})}
      style={styles.button}
    />
  );
};

const useStyles = createStylesHook(({colors}) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.card,
    backgroundColor: colors.primary,
    boxShadow: '0 3px 10px rgba(43, 33, 30, 0.28)',
  },
}));

export default AddMomentButton;
