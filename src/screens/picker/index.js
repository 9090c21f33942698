export { ProductPicker } from './ProductPicker';
export { ProductPickerSheet } from './ProductPickerSheet';
export { ProductQuantitySheet } from './ProductQuantitySheet';
