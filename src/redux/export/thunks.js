import {runExport} from '../../export/runExport';

/** `options` is `{signal, onStatus, waitForSaveRequest}`; see runExport. */
export const exportAllData = options => (dispatch, getState, services) =>
  runExport({...services, ...options, state: getState()});
