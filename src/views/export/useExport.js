import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {exportAllData} from '../../redux/export/thunks';
import {useServices} from '../hooks/useServices';
import {useToast} from '../hooks/useToast';

/**
 * `status.step` is 'idle', 'preparing', 'writing', 'ready', 'saving', 'done' or 'failed'.
 * Closing the screen cancels the export.
 */
export const useExport = () => {
  const dispatch = useDispatch();
  const {reportError} = useServices();
  const showToast = useToast();
  const [status, setStatus] = useState({step: 'idle'});
  const controllerRef = useRef(null);
  const resolveSaveRequestRef = useRef(null);

  const cancelExport = useCallback(() => {
    controllerRef.current?.abort();
    resolveSaveRequestRef.current?.();
  }, []);
  useEffect(() => cancelExport, [cancelExport]);

  const waitForSaveRequest = () =>
    new Promise(resolve => {
      resolveSaveRequestRef.current = resolve;
    });

  const startExport = async () => {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setStatus({step: 'preparing'});
    try {
      const options = {signal, onStatus: setStatus, waitForSaveRequest};
      setStatus({step: 'done', ...(await dispatch(exportAllData(options)))});
    } catch (error) {
      if (signal.aborted) {
        setStatus({step: 'idle'});
        showToast('Export canceled');
        return;
      }
      if (error.code !== 'DISK_FULL') {
        reportError(error);
      }
      setStatus({step: 'failed', error});
    }
  };

  return {status, startExport, cancelExport, savePart: () => resolveSaveRequestRef.current()};
};
