const { expect, test } = require('./support');
const { sellFirstVariant, waitForCachedStock } = require('./support/offline');

test("a clerk's sale changes the stock and the orders on the owner's device", async ({
  app: ownerApp,
  secondApp: clerkApp,
  shop,
}) => {
  const product = await shop.createProduct({ qty: 5 });
  await clerkApp.signIn(await shop.createMember());
  await ownerApp.signIn(shop.owner);
  await waitForCachedStock(clerkApp, product);
  await expect(ownerApp.getByTestId('tile-TS-1')).toContainText('30 left');

  await sellFirstVariant(clerkApp, product);
  await expect(ownerApp.getByTestId('tile-TS-1')).toContainText('29 left');

  await ownerApp.getButton('Orders').click();
  await clerkApp.getByTestId('new-sale').click();
  await sellFirstVariant(clerkApp, product, 2);
  await expect(ownerApp.getByText('$160.00')).toBeVisible();
});

test('a deactivated clerk loses the shop at once', async ({ app, shop }) => {
  const product = await shop.createProduct({ qty: 5 });
  const clerk = await shop.createMember();
  await app.signIn(clerk);
  await waitForCachedStock(app, product);

  await shop.api.patch(`/staff/${clerk.member.id}`, { active: false });

  await expect(app.getByTestId('tab-Sell')).toBeHidden();
  await expect(app.getByText(product.name)).toBeHidden();
});
