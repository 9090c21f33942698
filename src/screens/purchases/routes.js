import { PurchaseDetailScreen } from './PurchaseDetailScreen';
import { PurchaseFormScreen } from './PurchaseFormScreen';
import { PurchasesScreen } from './PurchasesScreen';
import { ReceivePurchaseScreen } from './ReceivePurchaseScreen';
import { ReturnPurchaseScreen } from './ReturnPurchaseScreen';

const access = ['purchases'];

export const routes = [
  { name: 'Purchases', component: PurchasesScreen, access },
  { name: 'PurchaseDetail', component: PurchaseDetailScreen, access },
  { name: 'PurchaseForm', component: PurchaseFormScreen, access },
  { name: 'ReceivePurchase', component: ReceivePurchaseScreen, access },
  { name: 'ReturnPurchase', component: ReturnPurchaseScreen, access },
];
