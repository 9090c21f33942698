// Everything under CACHE_PREFIX can be fetched again. Nothing else may be deleted in bulk.
const CACHE_PREFIX = 'cache:';

export const QUEUE_PREFIX = 'queue:';

export const getBusinessCacheKey = (businessId, name) =>
  `${CACHE_PREFIX}${businessId}:business:${name}`;

export const getStoreCacheKey = (businessId, storeId, name) =>
  `${CACHE_PREFIX}${businessId}:${storeId}:${name}`;

export const getMemberKey = (memberId, name) => `member:${memberId}:${name}`;

/** Deletes every cache except those of `businessId` and, within it, of `storeIds`. */
export async function deleteOtherCaches(storage, { businessId, storeIds }) {
  const keptPrefixes = [
    getBusinessCacheKey(businessId, ''),
    ...storeIds.map(storeId => getStoreCacheKey(businessId, storeId, '')),
  ];
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(
      key => key.startsWith(CACHE_PREFIX) && !keptPrefixes.some(prefix => key.startsWith(prefix)),
    ),
  );
}
