import {useSelector} from 'react-redux';

import {selectRunningFinds} from '../../../redux/finds/selectors';
import RunningFindCard from './RunningFindCard';

/** A link back to each session that is requested or active. */
const RunningFinds = () =>
  useSelector(selectRunningFinds).map(find => <RunningFindCard key={find.id} find={find} />);

export default RunningFinds;
