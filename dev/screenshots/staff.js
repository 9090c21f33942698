const { scene, stateScene } = require('./support');

async function openClerk({ app, demo, t }) {
  await app.open('Staff');
  await app.getButton(demo.accounts.clerk.name).click();
  await app.getByText(t('staff:access.permissions')).waitFor();
}

scene('list', ({ app }) => app.open('Staff'));

scene('member', openClerk);

scene('invite', ({ app }) => app.open('InviteStaff'));

stateScene('invite-code', async ({ app, network }) => {
  const invite = { login_identifier: '+12025550163', invite_code: 'K7MQ2XW4TB' };
  await network.respond('/staff/invite', invite);
  await app.open('InviteStaff', {
    invite: { ...invite, role: 'clerk', store_ids: ['store'], permissions: [] },
  });
  await app.getByTestId('invite-submit').click();
  await app.getByTestId('one-time-code').waitFor();
});

stateScene('deactivate', async ({ app, demo, t }) => {
  await openClerk({ app, demo, t });
  await app.getButton(t('staff:deactivate.action')).click();
});

stateScene('list-loading', async ({ app, network }) => {
  await network.stall('/staff');
  await app.open('Staff');
});

stateScene('list-error', async ({ app, network, t }) => {
  await network.fail('/staff');
  await app.open('Staff');
  await app.getButton(t('common:retry')).waitFor();
});
