import {createContext, useContext} from 'react';

export const ModalQueueContext = createContext(null);

/** Returns `[modalIds, setModalIds]`: the dialogs and sheets that are open, oldest first. */
export const useModalQueue = () => useContext(ModalQueueContext);
