import { createContext } from 'react';

/** Holds `recordPress(view)`, through which SheetHost learns which control has opened a sheet. */
export const ControlPressContext = createContext(() => {});
