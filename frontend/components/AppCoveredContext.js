import { createContext } from 'react';

/** True while the app lock covers the app. A native modal would otherwise show above the cover. */
export const AppCoveredContext = createContext(false);
