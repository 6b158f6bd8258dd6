import {useDispatch} from 'react-redux';

import {backUpTo} from '../../redux/backup/backupThunks';
import {useToast} from '../hooks/useToast';

const SUCCESS_MESSAGES = {drive: 'Backed up to your drive', file: 'Backup file saved'};

/** Returns `backUp(destination)`. The backup continues after the screen closes. */
export const useBackUp = () => {
  const dispatch = useDispatch();
  const showToast = useToast();

  return async destination => {
    if (await dispatch(backUpTo(destination))) {
      showToast(SUCCESS_MESSAGES[destination]);
    }
  };
};
