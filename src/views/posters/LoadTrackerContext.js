import {createContext} from 'react';

/** The load tracker of the poster that is exported, and null inside a style's thumbnail. */
export const LoadTrackerContext = createContext(null);
