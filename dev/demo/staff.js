/** Leaves a pending invite and a change of access, for the staff list and the audit log. */
module.exports = async function loadStaffActivity({ api, clerkApi, stores }) {
  await api.post('/staff/invite', {
    login_identifier: '+12025550163',
    role: 'clerk',
    store_ids: [stores[1].id],
  });
  const { member: clerk } = await clerkApi.get('/me');
  await api.patch(`/staff/${clerk.id}`, { permissions: [...clerk.permissions, 'void_order'] });
  await api.patch(`/staff/${clerk.id}`, { permissions: clerk.permissions });
};
