import { OrderDetail } from './detail/OrderDetail';

/**
 * Takes `orderId`, or the `clientUuid` of a queued sale. After a sale it also takes `isNewSale`,
 * `changeDue` and `debtPaid`, the amount put towards old debt at checkout.
 */
export function OrderDetailScreen({ route: { params } }) {
  return <OrderDetail key={params.orderId ?? params.clientUuid} {...params} />;
}
