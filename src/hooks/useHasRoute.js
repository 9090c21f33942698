import { useContext } from 'react';

import { RouteNamesContext } from '../context/RouteNamesContext';

export const useRouteNames = () => useContext(RouteNamesContext);

/** Whether the signed-in user may open the route. Show a link only if so. */
export const useHasRoute = routeName => useRouteNames().has(routeName);
