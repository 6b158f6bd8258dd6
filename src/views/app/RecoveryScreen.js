import {useDispatch} from 'react-redux';

import {loadStoredState} from '../../redux/session/thunks';
import BrandMessage from '../components/BrandMessage';
import Button from '../components/Button';

const RecoveryScreen = () => {
  const dispatch = useDispatch();

  return (
    <BrandMessage
      title="Your moments didn’t open"
      message="Nothing was changed or deleted. Try again, and if that doesn’t help, free up some space and restart your phone. Keep Nearkeep installed: removing it deletes your moments."
    >
      <Button title="Try again" variant="inverse" onPress={() => dispatch(loadStoredState())} />
    </BrandMessage>
  );
};

export default RecoveryScreen;
