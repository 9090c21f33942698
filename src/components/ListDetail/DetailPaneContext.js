import { createContext } from 'react';

/** True inside the detail pane of a ListDetail, where an AppBar has no back button. */
export const DetailPaneContext = createContext(false);
