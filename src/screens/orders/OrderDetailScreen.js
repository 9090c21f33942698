import { OrderDetail } from './detail/OrderDetail';

/** Takes `orderId`, or the `clientUuid` of a queued sale, and after a sale `isNewSale` and `changeDue`. */
export function OrderDetailScreen({ route: { params } }) {
  return <OrderDetail key={params.orderId ?? params.clientUuid} {...params} />;
}
