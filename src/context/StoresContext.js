import { createContext, useContext } from 'react';

export const StoresContext = createContext(null);

/** Returns the root store. A component that reads from it must be an `observer`. */
export const useStores = () => useContext(StoresContext);
