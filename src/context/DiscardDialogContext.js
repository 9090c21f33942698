import { createContext } from 'react';

/** A function that asks whether to discard unsaved changes, and calls its argument if so. */
export const DiscardDialogContext = createContext(null);
