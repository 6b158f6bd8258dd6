import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectIsCovered, selectIsLocked} from '../../redux/lock/selectors';
import RootNavigator from '../navigation/RootNavigator';
import AppSwitcherCover from './AppSwitcherCover';
import LockScreen from './LockScreen';

/**
 * No screen is mounted before the first unlock. From then on the navigator stays mounted, which
 * keeps the user's position, drafts and running tasks, and conceals its content while locked.
 */
const LockGate = () => {
  const isLocked = useSelector(selectIsLocked);
  const isCovered = useSelector(selectIsCovered);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }

  return (
    <>
      {hasBeenUnlocked && <RootNavigator />}
      {isLocked ? <LockScreen /> : isCovered && <AppSwitcherCover />}
    </>
  );
};

export default LockGate;
