import { createContext } from 'react';

/** `{ headerAction }` inside a tab screen, and null inside a stack screen. */
export const TabContext = createContext(null);
