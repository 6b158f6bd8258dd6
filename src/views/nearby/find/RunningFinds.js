import {useSelector} from 'react-redux';

import {selectRunningFinds} from '../../../redux/finds/selectors';
import RunningFindCard from './RunningFindCard';

/** A link to each running session, and to each request, since FindPrompt shows one at a time. */
const RunningFinds = () =>
  useSelector(selectRunningFinds).map(find => <RunningFindCard key={find.id} find={find} />);

export default RunningFinds;
