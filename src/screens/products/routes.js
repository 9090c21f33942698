import { ProductFormScreen } from './form/ProductFormScreen';
import { LabelsScreen } from './labels/LabelsScreen';
import { ProductsScreen } from './list/ProductsScreen';
import { StockAdjustmentScreen } from './stock/StockAdjustmentScreen';
import { StockDetailScreen } from './stock/StockDetailScreen';

export const routes = [
  { name: 'Products', component: ProductsScreen },
  { name: 'StockDetail', component: StockDetailScreen },
  { name: 'Labels', component: LabelsScreen },
  { name: 'ProductForm', component: ProductFormScreen, access: ['edit_products'] },
  { name: 'StockAdjustment', component: StockAdjustmentScreen, access: ['stocktake'] },
];
