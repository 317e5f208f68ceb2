import { createContext } from 'react';

/** True in a workspace whose columns are much narrower than a phone. */
export const NarrowColumnContext = createContext(false);
