import { createContext, useContext } from 'react';

/** Where a screen is shown: as a `tab`, as a tablet's `list` pane, or as a `detail` on the stack. */
export const PaneContext = createContext('tab');

/** The route beside a tablet's list pane; null elsewhere. */
export const OpenDetailContext = createContext(null);

/** The screen's `navigation`, which says whether it is in view. Null in a tablet's list pane and in sheets, which always are. */
export const FocusContext = createContext(null);

export const usePane = () => useContext(PaneContext);

/** The params of the detail beside this list, so that the list can mark its row. */
export const useOpenDetail = () => useContext(OpenDetailContext)?.params ?? {};
