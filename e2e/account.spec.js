const { expect, readMail, test } = require('./support');

test('a forgotten password is reset with a mailed code', async ({ app, shop }) => {
  await app.launch();
  await app.getByTestId('sign-in-login').fill(shop.owner.login);
  await app.getButton('Forgot password?').click();
  await app.getButton('Send code').click();
  const [code] = (await readMail(shop.owner.login)).text.match(/[A-Z2-7]{10}/);

  await app.getByLabel('Reset code').fill(code);
  await app.getByLabel('New password').fill('a different password');
  await app.getButton('Save and sign in').click();

  await expect(app.getByTestId('tab-Sell')).toBeVisible();
});

test('signing out returns to Sign in', async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('Account');

  await app.getButton('Sign out').click();
  await app.getByTestId('sign-out-dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(app.getByText('Welcome back')).toBeVisible();
});

test('an owner deletes the account together with the business', async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('Account');

  await app.getButton('Delete account').click();
  await app.getByLabel("Type the business's name to confirm").fill(shop.business.name);
  await app.getByLabel('Current password').fill(shop.owner.password);
  await app.getButton('Delete for good').click();

  await expect(app.getByText('Welcome back')).toBeVisible();
  await expect(shop.api.get('/me')).rejects.toThrow();
});

test('a new store appears in the store switcher', async ({ app, page, shop }) => {
  await app.signIn(shop.owner);
  await app.open('Stores');

  await app.getButton('Add store').click();
  await app.getByLabel('Store name').fill('High Street');
  await app.getButton('Save').click();
  await expect(app.getByText('High Street')).toBeVisible();
  await app.getButton('Back').click();
  await app.getByText('Stall A').click();

  await expect(page.getByRole('radio', { name: 'High Street' })).toBeVisible();
});
