/** @returns {Promise<import('./schema').MemberNameList>} */
export const listMemberNames = client => client.get('/members');

/** @returns {Promise<import('./schema').StaffMemberList>} */
export const listStaff = (client, cursor) => client.get('/staff', { cursor });

/** @returns {Promise<import('./schema').StaffMember>} */
export const getStaffMember = (client, memberId) => client.get(`/staff/${memberId}`);

/** @param {import('./schema').UpdateStaffMemberRequest} request */
export const updateStaffMember = (client, memberId, request) =>
  client.patch(`/staff/${memberId}`, request);

/** @returns {Promise<import('./schema').IssuedResetCode>} */
export const issueResetCode = (client, memberId) => client.post(`/staff/${memberId}/reset-code`);

/** @returns {Promise<import('./schema').InviteList>} */
export const listInvites = client => client.get('/invites', { limit: 200 });

/**
 * @param {import('./schema').CreateInviteRequest} request
 * @returns {Promise<import('./schema').Invite>}
 */
export const createInvite = (client, request) => client.post('/staff/invite', request);

export const revokeInvite = (client, inviteId) => client.delete(`/invites/${inviteId}`);
