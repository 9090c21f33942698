import { CheckoutScreen } from './CheckoutScreen';
import { HeldCartsScreen } from './HeldCartsScreen';
import { SellScreen } from './SellScreen';

export const routes = [
  { name: 'Sell', component: SellScreen },
  { name: 'Checkout', component: CheckoutScreen },
  { name: 'HeldCarts', component: HeldCartsScreen },
];
