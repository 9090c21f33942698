import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  createInvite,
  getStaffMember,
  issueResetCode,
  listInvites,
  listMemberNames,
  listStaff,
  revokeInvite,
  updateStaffMember,
} from '../services/api/staff';

export const useMemberNames = options => useApiQuery(['memberNames'], listMemberNames, options);

export const useStaff = () => usePagedQuery(['staff'], listStaff);

export const useStaffMember = memberId =>
  useApiQuery(['staffMember', memberId], client => getStaffMember(client, memberId));

export const useUpdateStaffMember = memberId =>
  useApiMutation((client, request) => updateStaffMember(client, memberId, request));

export const useIssueResetCode = () => useApiMutation(issueResetCode);

export const useInvites = () => useApiQuery(['invites'], listInvites);

export const useCreateInvite = () => useApiMutation(createInvite);

export const useRevokeInvite = () => useApiMutation(revokeInvite);
