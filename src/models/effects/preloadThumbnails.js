import { reaction } from 'mobx';
import { getEnv } from 'mobx-state-tree';

// Lets the visible tiles load first, and a multi-page refresh finish.
const PRELOAD_DELAY_MS = 3000;

/** Puts each product's thumbnail in the disk cache, newest first, so the grid works offline. */
export function preloadThumbnails(root) {
  const { catalog, connection, session } = root;
  const { imageCache } = getEnv(root).deviceAdapters;
  const requestedPaths = new Set();

  function preloadNewThumbnails(products) {
    const paths = products
      .map(product => product.thumbnail_paths[0])
      .filter(path => path && !requestedPaths.has(path));
    paths.forEach(path => requestedPaths.add(path));
    if (paths.length > 0) {
      imageCache.preload(paths.map(path => ({ uri: session.getFileUrl(path) })));
    }
  }

  return reaction(
    () => (connection.isOnline && connection.isServerReachable ? catalog.products : null),
    // A lost connection may have interrupted downloads. Finished ones are not fetched again.
    products => (products ? preloadNewThumbnails(products) : requestedPaths.clear()),
    { delay: PRELOAD_DELAY_MS },
  );
}
