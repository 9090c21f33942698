import { StoreFormScreen } from './StoreFormScreen';
import { StoresScreen } from './StoresScreen';

export const routes = [
  { name: 'Stores', component: StoresScreen, access: 'owner' },
  { name: 'StoreForm', component: StoreFormScreen, access: 'owner' },
];
