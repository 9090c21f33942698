import { CollectionScreen } from './CollectionScreen';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomersScreen } from './CustomersScreen';
import { PaymentDetailScreen } from './PaymentDetailScreen';
import { StatementScreen } from './StatementScreen';

export const routes = [
  { name: 'Customers', component: CustomersScreen },
  { name: 'CustomerDetail', component: CustomerDetailScreen },
  { name: 'CustomerForm', component: CustomerFormScreen },
  { name: 'Statement', component: StatementScreen },
  { name: 'PaymentDetail', component: PaymentDetailScreen },
  { name: 'Collection', component: CollectionScreen, access: ['view_reports'] },
];
