import { createContext } from 'react';

/** The height in points that the tab bar and the talk bar cover, including the bottom safe area. */
export const FloatingBarsHeightContext = createContext(0);
