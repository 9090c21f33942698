const { scene, stateScene } = require('./support');

scene('menu', ({ app }) => app.open('More'));

stateScene('menu-clerk', ({ app }) => app.open('More'), { role: 'clerk' });

scene('settings', ({ app }) => app.open('Settings'));

scene('feedback', ({ app }) => app.open('Feedback'));

scene('stores', ({ app }) => app.open('Stores'));

scene('store-form', ({ app, demo }) => app.open('StoreForm', { storeId: demo.store.id }));

scene('account', ({ app }) => app.open('Account'), { role: 'manager' });

for (const [name, buttonKey] of Object.entries({
  'change-password': 'account:password.title',
  'sign-out': 'account:signOut.action',
  'delete-account': 'account:delete.action',
})) {
  stateScene(name, async ({ app, t }) => {
    await app.open('Account');
    await app.getButton(t(buttonKey)).click();
  });
}

stateScene('switch-store', async ({ app, demo, t }) => {
  await app.getButton(t('components:switchStore', { name: demo.store.name })).click();
});
