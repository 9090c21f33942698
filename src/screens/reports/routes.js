import { BestSellersScreen } from './BestSellersScreen';
import { ClerkSalesScreen } from './ClerkSalesScreen';
import { CustomerSalesScreen } from './CustomerSalesScreen';
import { NegativeStockScreen } from './NegativeStockScreen';
import { ProductSalesScreen } from './ProductSalesScreen';
import { ReportsScreen } from './ReportsScreen';
import { SlowStockScreen } from './SlowStockScreen';

const access = ['view_reports'];

export const routes = [
  { name: 'Reports', component: ReportsScreen, access },
  { name: 'BestSellers', component: BestSellersScreen, access },
  { name: 'ProductSales', component: ProductSalesScreen, access },
  { name: 'CustomerSales', component: CustomerSalesScreen, access },
  { name: 'ClerkSales', component: ClerkSalesScreen, access },
  { name: 'SlowStock', component: SlowStockScreen, access },
  { name: 'NegativeStock', component: NegativeStockScreen, access },
];
