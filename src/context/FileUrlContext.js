import { createContext, useContext } from 'react';

export const FileUrlContext = createContext(path => path);

/** Returns a function that turns a photo's path on the server into its URL. */
export const useFileUrl = () => useContext(FileUrlContext);
