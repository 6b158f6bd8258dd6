import {useSelector} from 'react-redux';

import {selectRunningFinds} from '../../../redux/finds/selectors';
import RunningFindCard from './RunningFindCard';

/** A link back to each session that is running. FindPrompt shows an unanswered one. */
const RunningFinds = () =>
  useSelector(selectRunningFinds)
    .filter(find => !find.isAwaitingUser)
    .map(find => <RunningFindCard key={find.id} find={find} />);

export default RunningFinds;
