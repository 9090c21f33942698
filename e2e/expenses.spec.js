const { expect, test } = require('./support');

test('the total follows an added, edited and deleted expense', async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('Expenses');

  await app.getButton('Add expense').click();
  await app.getByLabel('Amount').fill('30');
  await app.getButton('Transport').click();
  await app.getButton('Save expense').click();
  await expect(app.getByTestId('expense-total')).toHaveText('$30.00');

  await app.getButton('Transport').click();
  await app.getByLabel('Amount').fill('45');
  await app.getButton('Save expense').click();
  await expect(app.getByTestId('expense-total')).toHaveText('$45.00');

  await app.getButton('Transport').click();
  await app.getButton('Delete').click();
  await app.getButton('Delete expense').click();
  await expect(app.getByText('No expenses on these dates')).toBeVisible();
});
