import { useNavigation } from '@react-navigation/native';

import { useRouteNames } from './useHasRoute';

/** Maps a DocumentType to its route and the parameter that takes its ID. */
const DOCUMENT_ROUTES = {
  order: { name: 'OrderDetail', idParam: 'orderId' },
  payment: { name: 'PaymentDetail', idParam: 'paymentId' },
  customer: { name: 'CustomerDetail', idParam: 'customerId' },
  product: { name: 'StockDetail', idParam: 'productId' },
  purchase: { name: 'PurchaseDetail', idParam: 'purchaseId' },
  supplier: { name: 'SupplierDetail', idParam: 'supplierId' },
  transfer: { name: 'TransferDetail', idParam: 'transferId' },
  stocktake: { name: 'StocktakeDetail', idParam: 'stocktakeId' },
  expense: { name: 'ExpenseForm', idParam: 'expenseId' },
};

/**
 * Returns `getDocumentLink(documentType, id)`, which gives a press handler that opens a ledger
 * row's document, or undefined if this member has no screen for it.
 */
export function useDocumentLink() {
  const navigation = useNavigation();
  const routeNames = useRouteNames();

  return (documentType, id) => {
    const route = DOCUMENT_ROUTES[documentType];
    return id && routeNames.has(route?.name)
      ? () => navigation.navigate(route.name, { [route.idParam]: id })
      : undefined;
  };
}
