import { i18n } from '../../i18n';

export const getScopeName = stocktake => stocktake.category ?? i18n.t('stocktakes:allItems');

export const formatProgress = (countedCount, variantCount) =>
  i18n.t('stocktakes:progress', { countedCount, variantCount });
