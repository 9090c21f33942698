const { scene, stateScene } = require('./support');

async function openList({ app }) {
  await app.open('Expenses');
  await app.getByTestId('expense-total').waitFor();
}

scene('list', openList);

scene('form', async ({ app, t }) => {
  await openList({ app });
  await app.getButton('Transport').first().click();
  await app.getButton(t('expenses:save')).waitFor();
});

stateScene('form-invalid', async ({ app, t }) => {
  await app.open('ExpenseForm');
  await app.getButton(t('expenses:save')).click();
  await app.getByText(t('expenses:categoryRequired')).waitFor();
});

stateScene('list-empty', async ({ app, network, t }) => {
  await network.respond('/expenses', { items: [], next_cursor: null, total_amount: '0.00' });
  await app.open('Expenses');
  await app.getByText(t('expenses:emptyMessage')).waitFor();
});

stateScene('list-offline', async ({ app, t }) => {
  await app.setOffline(true);
  await app.open('Expenses');
  await app.getButton(t('common:retry')).waitFor();
});
