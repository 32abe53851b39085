import { createContext } from 'react';

/** Receives the height of the focused screen's footer, or 0 if it has none. */
export const FooterHeightContext = createContext<(height: number) => void>(() => {});
