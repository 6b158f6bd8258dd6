import {useSelector} from 'react-redux';

import {selectDetection} from '../../../redux/detection/selectors';
import {useNow} from '../../hooks/useNow';
import {useTimeFormat} from '../../hooks/useTimeFormat';

export const useLastCheckedText = () => {
  const nowMs = useNow();
  const {formatRelativeTime} = useTimeFormat();
  const {checkedAt} = useSelector(selectDetection);
  return checkedAt === null ? 'Checking…' : `Last checked ${formatRelativeTime(checkedAt, nowMs)}`;
};
