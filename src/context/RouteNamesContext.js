import { createContext } from 'react';

/** The names of the routes that the signed-in user has. Read it with `useHasRoute`. */
export const RouteNamesContext = createContext(new Set());
