import { orderBy } from 'lodash';

/** Those that need attention first, then the newest. */
export const sortEntries = entries =>
  orderBy(entries, [entry => entry.status === 'rejected', 'sequenceNumber'], ['desc', 'desc']);
