import {useSyncExternalStore} from 'react';

export const useStoreState = store => useSyncExternalStore(store.subscribe, store.getState);
