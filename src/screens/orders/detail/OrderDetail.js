import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  CardList,
  DetailSkeleton,
  EmptyState,
  QueryState,
  Screen,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { getOrderLabel, groupOrderLines } from '../../../utils/orderLines';
import { joinDetails } from '../../../utils/text';
import { useDisplayedOrder } from './useDisplayedOrder';
import { AddPaymentSheet } from './AddPaymentSheet';
import { OrderButtons } from './OrderButtons';
import { OrderHistory } from './OrderHistory';
import { OrderMoreActions } from './OrderMoreActions';
import { OrderNotice } from './OrderNotice';
import { OrderProductRow } from './OrderProductRow';
import { OrderSummaryCard } from './OrderSummaryCard';
import { OrderTotals } from './OrderTotals';
import { useOrderActions } from './useOrderActions';
import { useReceipt } from './useReceipt';
import { VoidOrderDialog } from './VoidOrderDialog';

// The totals are the last row of the card that holds the products.
const TOTALS_ROW = { id: 'totals' };

const LoadedOrder = observer(function LoadedOrder({
  order,
  entry,
  query,
  isNewSale,
  changeDue,
  debtPaid,
}) {
  const { t } = useTranslation('orders');
  const { formatRelativeDateTime } = useFormat();
  const { catalog } = useStores();
  const actions = useOrderActions(order);
  const receipt = useReceipt(order, { isFromServer: Boolean(query.data), debtPaid });

  return (
    <Screen
      title={t('detail.title', { number: getOrderLabel(order) })}
      subtitle={joinDetails(formatRelativeDateTime(order.sold_at), order.clerk_name)}
      action={
        <AppBarAction
          icon="share-variant-outline"
          label={t('common:share')}
          onPress={receipt.shareReceipt}
          disabled={receipt.isBusy}
        />
      }
      footer={<OrderButtons actions={actions} receipt={receipt} isNewSale={isNewSale} />}
      isScrollable={false}
      testID="order-detail"
    >
      <CardList
        data={[...groupOrderLines(order.lines, catalog.getProduct), TOTALS_ROW]}
        renderItem={({ item }) =>
          item === TOTALS_ROW ? <OrderTotals order={order} /> : <OrderProductRow group={item} />
        }
        header={
          <>
            <OrderNotice
              order={order}
              entry={entry}
              isNewSale={isNewSale}
              changeDue={changeDue}
              debtPaid={debtPaid}
            />
            <OrderSummaryCard order={order} entry={entry} />
          </>
        }
        footer={
          <>
            <OrderHistory order={order} />
            <OrderMoreActions order={order} actions={actions} isNewSale={isNewSale} />
          </>
        }
        onRefresh={order.id ? query.refresh : undefined}
        isRefreshing={query.isRefreshing}
      />
      <AddPaymentSheet
        order={order}
        isVisible={actions.openModal === 'payment'}
        onClose={actions.closeModal}
      />
      <VoidOrderDialog
        order={order}
        isVisible={actions.openModal === 'void'}
        onClose={actions.closeModal}
      />
      <VoidOrderDialog
        order={order}
        isVisible={actions.openModal === 'voidAndCopy'}
        onClose={actions.closeModal}
        onCopy={actions.copyOrder}
      />
    </Screen>
  );
});

export const OrderDetail = observer(function OrderDetail({ orderId, clientUuid, ...saleProps }) {
  const { t } = useTranslation('orders');
  const { order, entry, query, isDiscarded } = useDisplayedOrder({ orderId, clientUuid });

  if (order) {
    return <LoadedOrder order={order} entry={entry} query={query} {...saleProps} />;
  }
  return (
    <Screen title={t('detail.genericTitle')} isScrollable={false}>
      {isDiscarded ? (
        <EmptyState icon="receipt-text-remove-outline" title={t('detail.discarded')} />
      ) : (
        <QueryState
          query={query}
          skeleton={<DetailSkeleton isInset />}
          errorTitle={t('detail.error')}
        />
      )}
    </Screen>
  );
});
