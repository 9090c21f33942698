import { InviteStaffScreen } from './InviteStaffScreen';
import { StaffMemberScreen } from './StaffMemberScreen';
import { StaffScreen } from './StaffScreen';

const access = ['manage_staff'];

export const routes = [
  { name: 'Staff', component: StaffScreen, access },
  { name: 'StaffMember', component: StaffMemberScreen, access },
  { name: 'InviteStaff', component: InviteStaffScreen, access },
];
