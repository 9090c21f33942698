import { RestockScreen } from './RestockScreen';

export const routes = [{ name: 'Restock', component: RestockScreen, access: ['purchases'] }];
