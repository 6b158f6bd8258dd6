import {useSelector} from 'react-redux';

import {selectIsCovered, selectIsLocked} from '../../redux/lock/selectors';

/** Whether the app lock hides the screens, behind the lock screen or the app switcher's cover. */
export const useIsLocked = () =>
  useSelector(state => selectIsLocked(state) || selectIsCovered(state));
