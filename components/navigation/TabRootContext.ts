import { createContext } from 'react';

/** True for a tab's own screen, which has no way back and sits above the tab bar. */
export const TabRootContext = createContext(false);
