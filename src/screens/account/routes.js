import { AccountScreen } from './AccountScreen';

export const routes = [{ name: 'Account', component: AccountScreen, access: 'user' }];
