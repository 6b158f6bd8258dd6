import {isAnyOf} from '@reduxjs/toolkit';
import {appStateChanged, stateLoaded} from '../lifecycleActions';
import {backUpIfDue} from './backupThunks';

export const addBackupListeners = startListening => {
  startListening({
    matcher: isAnyOf(stateLoaded, appStateChanged),
    effect: (action, {dispatch}) => dispatch(backUpIfDue()),
  });
};
