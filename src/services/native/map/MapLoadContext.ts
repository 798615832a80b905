import { createContext } from 'react';

/** How often the native map has loaded. Android loads it again whenever its screen returns to the window. */
export const MapLoadContext = createContext(0);
