import { createContext, useContext } from 'react';

import { createFormat } from '../utils/format';

export const FormatContext = createContext(createFormat());

/** Returns `createFormat`'s functions for the chosen language and the current store. */
export const useFormat = () => useContext(FormatContext);
