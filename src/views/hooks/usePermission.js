import {useState} from 'react';

import {useServices} from './useServices';

/**
 * Requests `name` at first use; the system prompt carries the reason. `ensurePermission()` resolves
 * to whether it is granted. After a refusal, `<PermissionDialog {...dialogProps} />` explains it.
 */
export const usePermission = name => {
  const {permissions} = useServices();
  const [isRefused, setIsRefused] = useState(false);

  const ensurePermission = async () => {
    const isGranted =
      (await permissions.check(name)) === 'granted' ||
      (await permissions.request(name)) === 'granted';
    setIsRefused(!isGranted);
    return isGranted;
  };

  return {
    ensurePermission,
    dialogProps: {name, isVisible: isRefused, onClose: () => setIsRefused(false)},
  };
};
