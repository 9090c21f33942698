import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { usePrinter } from '../../../hooks/usePrinter';
import { buildReceipt } from '../../../services/print/receipt';

/** Prints or shares `order`. `isFromServer` is false for a queued sale or the device's copy. */
export function useReceipt(order, { isFromServer, debtPaid }) {
  const { catalog, connection, customers, session, settings } = useStores();
  const format = useFormat();
  const { print, sharePdf, isBusy } = usePrinter();

  function buildPrintout() {
    const isBalanceLive = isFromServer && connection.isOnline && connection.isServerReachable;
    // The device's balance also counts the sales and payments that it has queued since.
    const deviceBalance = customers.getCustomer(order.customer_id)?.balance;
    const balance = isBalanceLive
      ? order.customer_balance
      : deviceBalance ?? order.customer_balance;

    return buildReceipt(
      { ...order, customer_balance: balance },
      {
        business: session.business,
        store: session.getStore(order.store_id) ?? session.store,
        format,
        paperSize: settings.paperSize,
        getProduct: catalog.getProduct,
        debtPaid,
        balanceSyncedAt: isBalanceLive ? null : customers.syncedAt,
      },
    );
  }

  return {
    printReceipt: () => print(buildPrintout()),
    shareReceipt: () => sharePdf(buildPrintout()),
    isBusy,
  };
}
