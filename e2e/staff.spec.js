const { createCredentials, createPhoneNumber, expect, readMail, test } = require('./support');

const CODE_PATTERN = /[A-Z2-7]{10}/;

async function sendInvite(app, login) {
  await app.open('More');
  await app.getButton('Staff & permissions').click();
  await app.getButton('Invite staff').click();
  await app.getByLabel('Phone number or e-mail').fill(login);
  await app.getByTestId('invite-submit').click();
}

test('a person invited by e-mail signs up with the mailed code and lands on Home', async ({
  app,
  secondApp,
  shop,
}) => {
  const { login, password } = createCredentials();
  await app.signIn(shop.owner);
  await sendInvite(app, login);
  const [code] = (await readMail(login)).text.match(CODE_PATTERN);

  await secondApp.launch();
  await secondApp.getButton('Enter code').click();
  await secondApp.getByLabel('Invite code').fill(code);
  await secondApp.getByLabel('Your name').fill('Ben Okafor');
  await secondApp.getByLabel('Phone number or e-mail').fill(login);
  await secondApp.getByLabel('Password').fill(password);
  await secondApp.getByTestId('sign-up-submit').click();

  await expect(secondApp.getByTestId('tab-Sell')).toBeVisible();
  await app.getButton('Done').click();
  await expect(app.getByText('Ben Okafor')).toBeVisible();
});

test('a phone invite shares a code that works', async ({ app, shop, publicApi }) => {
  const phoneNumber = createPhoneNumber();
  await app.signIn(shop.owner);
  await sendInvite(app, phoneNumber);

  await app.getButton('Share').click();

  const { member } = await publicApi.post('/auth/signup', {
    login_identifier: phoneNumber,
    password: createCredentials().password,
    invite_code: (await app.readShared()).message.match(/[A-Z2-7]{5}-[A-Z2-7]{5}/)[0],
  });
  expect(member.store_ids).toEqual([shop.store.id]);
});

test("a granted permission reaches the clerk's device and the audit log", async ({
  app,
  page,
  secondApp,
  shop,
}) => {
  await secondApp.signIn(await shop.createMember());
  await app.signIn(shop.owner);
  await app.open('Staff');
  await app.getButton('Casey Clerk').click();

  await page.getByRole('switch', { name: 'See reports' }).click();
  await app.getButton('Save').click();

  await expect(secondApp.getByTestId('tab-Reports')).toBeVisible();
  await secondApp.open('AuditLog');
  await expect(secondApp.getByText('Added: See reports')).toBeVisible();
});
