import { OrderDetailScreen } from './OrderDetailScreen';
import { OrdersScreen } from './OrdersScreen';
import { ReturnOrderScreen } from './ReturnOrderScreen';

export const routes = [
  { name: 'Orders', component: OrdersScreen, tab: 'Sell' },
  { name: 'OrderDetail', component: OrderDetailScreen },
  { name: 'ReturnOrder', component: ReturnOrderScreen },
];
