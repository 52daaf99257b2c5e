import { createContext, useContext } from 'react';

/** Where a screen is shown: as a `tab`, as a tablet's `list` pane, or as a `detail` on the stack. */
export const PaneContext = createContext('tab');

/** The route beside a tablet's list pane; null elsewhere. */
export const OpenDetailContext = createContext(null);

/** False on a screen that another one covers, and on the tabs that are not selected. */
export const InViewContext = createContext(true);

export const useIsInView = () => useContext(InViewContext);

export const usePane = () => useContext(PaneContext);

/** The params of the detail beside this list, so that the list can mark its row. */
export const useOpenDetail = () => useContext(OpenDetailContext)?.params ?? {};
