import {useState} from 'react';
import Animated from 'react-native-reanimated';
import {useDispatch, useSelector} from 'react-redux';

import {selectMoment} from '../../../redux/moments/selectors';
import {toggleFavorite} from '../../../redux/moments/thunks';
import IconButton from '../../components/IconButton';
import {useReducedMotion} from '../../hooks/useReducedMotion';

const POP = {
  animationName: {
    from: {transform: [{scale: 1}]},
    '40%': {transform: [{scale: 1.35}]},
    to: {transform: [{scale: 1}]},
  },
  animationDuration: 320,
};

const FavoriteButton = ({momentId}) => {
  const dispatch = useDispatch();
  const isMotionReduced = useReducedMotion();
  const isFavorite = useSelector(state => selectMoment(state, momentId)?.favorite);
  const [hasBeenPressed, setHasBeenPressed] = useState(false);

  const toggle = () => {
    setHasBeenPressed(true);
    dispatch(toggleFavorite(momentId));
  };

  return (
    <Animated.View style={isFavorite && hasBeenPressed && !isMotionReduced ? POP : undefined}>
      <IconButton
        role="checkbox"
        aria-checked={isFavorite}
        icon={isFavorite ? 'heart' : 'heart-outline'}
        label="Favorite"
        onPress={toggle}
      />
    </Animated.View>
  );
};

export default FavoriteButton;
