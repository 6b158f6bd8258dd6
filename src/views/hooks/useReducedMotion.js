import {createContext, useContext} from 'react';

export const ReducedMotionContext = createContext(false);

/** Returns the system's reduced motion setting, and follows its changes. */
export const useReducedMotion = () => useContext(ReducedMotionContext);
