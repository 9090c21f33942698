const { createCredentials, expect, test } = require('../support');

test('a new owner signs up, creates Stall A and is asked to add a product', async ({ app }) => {
  const { login, password } = createCredentials();
  await app.launch();

  await app.getButton('Create an account').click();
  await app.getByLabel('Your name').fill('Ana Rivera');
  await app.getByLabel('Phone number or e-mail').fill(login);
  await app.getByLabel('Password').fill(password);
  await app.getByTestId('sign-up-submit').click();
  await app.getByLabel('Business name').fill('Juniper Apparel');
  await app.getByLabel("First store's name").fill('Stall A');
  await app.getByTestId('create-business-submit').click();

  await expect(app.getByText('Stall A')).toBeVisible();
  await expect(app.getByText('No products yet – add your first style')).toBeVisible();
});
