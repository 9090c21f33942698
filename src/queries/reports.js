import { useApiQuery } from '../hooks/useApiQuery';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  getClerkSales,
  getSalesReport,
  getSalesTrend,
  getStockValue,
  getVariantSales,
  listBestSellers,
  listCustomerSales,
  listNegativeStock,
  listSlowStock,
} from '../services/api/reports';
import { getDebtSummary } from '../services/api/statements';

const TOP_SELLER_COUNT = 7;

/** Everything on the Reports tab as one query, so that its cards appear and fail together. */
export const useDashboard = ({ storeId, range, previousRange, trendRange, trendInterval }) =>
  useApiQuery(['dashboard', storeId, range, previousRange, trendRange], async client => {
    const [report, previousReport, trend, bestSellers, stockValue, debts] = await Promise.all([
      getSalesReport(client, { storeId, ...range }),
      getSalesReport(client, { storeId, ...previousRange }),
      getSalesTrend(client, { storeId, ...trendRange }, trendInterval),
      listBestSellers(client, { storeId, ...range }, { limit: TOP_SELLER_COUNT }),
      getStockValue(client, storeId),
      getDebtSummary(client),
    ]);
    return { report, previousReport, trend, bestSellers: bestSellers.items, stockValue, debts };
  });

export const useBestSellers = scope =>
  usePagedQuery(['bestSellers', scope], (client, cursor) =>
    listBestSellers(client, scope, { cursor }),
  );

export const useVariantSales = (scope, productId) =>
  useApiQuery(['variantSales', scope, productId], client =>
    getVariantSales(client, scope, productId),
  );

export const useCustomerSales = scope =>
  usePagedQuery(['customerSales', scope], (client, cursor) =>
    listCustomerSales(client, scope, cursor),
  );

export const useClerkSales = scope =>
  useApiQuery(['clerkSales', scope], client => getClerkSales(client, scope));

export const useNegativeStock = storeId =>
  usePagedQuery(['negativeStock', storeId], (client, cursor) =>
    listNegativeStock(client, storeId, cursor),
  );

export const useSlowStock = filter =>
  usePagedQuery(['slowStock', filter], (client, cursor) => listSlowStock(client, filter, cursor));
