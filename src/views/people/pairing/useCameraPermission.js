import {useEffect, useRef, useState} from 'react';

import {useServices} from '../../hooks/useServices';

/**
 * Returns the camera permission's status, or null while it is unknown. It is requested once, and
 * checked again at each return to the foreground, as from system settings.
 */
export const useCameraPermission = isForeground => {
  const {permissions, reportError} = useServices();
  const [status, setStatus] = useState(null);
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    const updateStatus = async () => {
      const canRequest = !hasRequestedRef.current;
      hasRequestedRef.current = true;
      const checkedStatus = await permissions.check('camera');
      setStatus(
        checkedStatus === 'denied' && canRequest
          ? await permissions.request('camera')
          : checkedStatus,
      );
    };
    if (isForeground) {
      updateStatus().catch(reportError);
    }
  }, [isForeground, permissions, reportError]);

  return status;
};
