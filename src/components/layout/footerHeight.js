import { createContext } from 'react';

/** The height of the screen's footer above the bottom safe area, or 0 without a footer. */
export const FooterHeightContext = createContext(0);
