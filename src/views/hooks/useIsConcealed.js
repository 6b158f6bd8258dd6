import {createContext, useContext} from 'react';

export const ConcealedContext = createContext(false);

/**
 * Whether this component is behind the lock screen. It stays mounted there to keep its state, and
 * must render none of the user's text or photos.
 */
export const useIsConcealed = () => useContext(ConcealedContext);
