import { SupplierDetailScreen } from './SupplierDetailScreen';
import { SupplierFormScreen } from './SupplierFormScreen';
import { SuppliersScreen } from './SuppliersScreen';

const access = ['purchases'];

export const routes = [
  { name: 'Suppliers', component: SuppliersScreen, access },
  { name: 'SupplierDetail', component: SupplierDetailScreen, access },
  { name: 'SupplierForm', component: SupplierFormScreen, access },
];
