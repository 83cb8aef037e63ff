import { createContext } from 'react';

/** Inside a BottomSheet, 'opening' until its native window is up, then 'shown'. Null elsewhere. */
export const SheetPhaseContext = createContext(null);
