import {useSelector} from 'react-redux';

import {selectRunningFinds} from '../../../redux/finds/selectors';
import RunningFindCard from './RunningFindCard';

/**
 * A link to each running session. Unanswered requests are included, because iOS cannot present
 * FindPrompt while another modal is open.
 */
const RunningFinds = () =>
  useSelector(selectRunningFinds).map(find => <RunningFindCard key={find.id} find={find} />);

export default RunningFinds;
