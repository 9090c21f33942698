import { groupBy, map } from 'lodash';

/** Groups `items` by their `date` into CardList sections, keeping their order. */
export const groupIntoDateSections = (items, formatDate) =>
  map(groupBy(items, 'date'), (data, date) => ({ key: date, title: formatDate(date), data }));
