import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {toastShown} from '../../redux/session/slice';

/** Returns `showToast(message)`. */
export const useToast = () => {
  const dispatch = useDispatch();
  return useCallback(message => void dispatch(toastShown(message)), [dispatch]);
};
