import { CreateBusinessScreen } from './CreateBusinessScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { NoStoreScreen } from './NoStoreScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const routes = [
  { name: 'SignIn', component: SignInScreen, access: 'signed_out' },
  { name: 'SignUp', component: SignUpScreen, access: 'signed_out' },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, access: 'signed_out' },
  { name: 'CreateBusiness', component: CreateBusinessScreen, access: 'non_member' },
  { name: 'NoStore', component: NoStoreScreen, access: 'member_without_store' },
];
