import { useState } from 'react';

import { useStores } from '../../../context/StoresContext';
import { useCreateReturn, useReturnPreview } from '../../../queries/orders';
import { isPositiveAmount, maxAmount, subtractAmounts, ZERO_AMOUNT } from '../../../utils/money';
import { buildReturnLines, listReturnableProducts } from './returnSelection';
import { useExchangeItems } from './useExchangeItems';

/** The new items cost this much more than the returned ones. Written-off units were never paid for. */
function getAmountDue(preview, exchangeTotal) {
  const returnedValue = subtractAmounts(preview.amount, preview.write_off_reduction);
  return maxAmount(subtractAmounts(exchangeTotal, returnedValue), ZERO_AMOUNT);
}

/** Holds a return or an exchange on `order`, with the server's preview. Call it from an observer. */
export function useReturnForm(order) {
  const { catalog } = useStores();
  const [quantities, setQuantities] = useState({});
  const [chosenMethod, setChosenMethod] = useState(null);
  const [isOnAccount, setIsOnAccount] = useState(false);
  const exchange = useExchangeItems(order);
  const mutation = useCreateReturn(order.id);

  const products = listReturnableProducts(order, catalog.getProduct);
  const returnLines = buildReturnLines(products, quantities);
  const hasReturnLines = returnLines.length > 0;
  const isExchange = exchange.lines.length > 0;
  // Once the request is out, the order may already hold this return and a preview would mislead.
  const isLocked = mutation.isPending || mutation.isSuccess || mutation.isRequestFrozen;
  const previewQuery = useReturnPreview(
    order.id,
    { lines: returnLines, exchange_total: exchange.total },
    { enabled: hasReturnLines && !isLocked },
  );

  const preview = hasReturnLines ? previewQuery.data : undefined;
  const isPreviewCurrent = preview && previewQuery.isSuccess && !previewQuery.isPlaceholderData;
  const amountDue = preview ? getAmountDue(preview, exchange.total) : ZERO_AMOUNT;
  const isPaymentTaken = isPositiveAmount(amountDue) && !isOnAccount;
  const method = chosenMethod ?? preview?.refund_method;

  function buildRequest() {
    if (!isExchange) {
      return { lines: returnLines, refund_method: method };
    }
    const payments = isPaymentTaken ? [{ amount: amountDue, method }] : [];
    return { return_lines: returnLines, refund_method: method, lines: exchange.lines, payments };
  }

  return {
    products,
    quantities,
    changeQuantities: changes => setQuantities(current => ({ ...current, ...changes })),
    exchange,
    hasReturnLines,
    isExchange,
    previewQuery,
    preview,
    amountDue,
    isPaymentTaken,
    method,
    setMethod: setChosenMethod,
    isOnAccount,
    setIsOnAccount,
    isLocked,
    mutation,
    canSubmit: mutation.isRequestFrozen || Boolean(isPreviewCurrent && preview.is_permitted),
    submit: onSuccess => mutation.mutate(buildRequest(), { onSuccess }),
  };
}
