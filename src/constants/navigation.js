/** The stack route that holds the tabs. */
export const HOME_ROUTE_NAME = 'Home';

export const TAB_ICONS = {
  Sell: 'shopping',
  Products: 'tshirt-crew',
  Reports: 'chart-box',
  More: 'view-grid',
};

export const TAB_NAMES = Object.keys(TAB_ICONS);

/** Each tab is a stack, and nested routes need distinct names. */
export const getTabRootName = tabName => `${tabName}Root`;
