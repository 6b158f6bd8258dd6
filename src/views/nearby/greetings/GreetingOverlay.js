import {useSelector} from 'react-redux';

import {selectUnseenGreeting} from '../../../redux/greetings/selectors';
import {useIsLocked} from '../../hooks/useIsLocked';
import GreetingCard from './GreetingCard';

/** Shows received greetings one at a time, once the user can see the app. */
const GreetingOverlay = () => {
  const isLocked = useIsLocked();
  const isActive = useSelector(state => state.session.appState === 'active');
  const greeting = useSelector(selectUnseenGreeting);

  return greeting && isActive && !isLocked ? (
    <GreetingCard key={greeting.id} greeting={greeting} />
  ) : null;
};

export default GreetingOverlay;
