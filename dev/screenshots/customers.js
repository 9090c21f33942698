const { scene, stateScene } = require('./support');

const CUSTOMER_NAME = 'Maya Boutique';

async function findCustomerId(demo) {
  const { items } = await demo.api.get('/customers', { search: CUSTOMER_NAME });
  return items[0].id;
}

async function openCustomer({ app }) {
  await app.open('Customers');
  await app.getButton(CUSTOMER_NAME).click();
  await app.getByTestId('customer-balance').waitFor();
}

async function openDebtPayment({ app, demo, t }) {
  const { items } = await demo.api.get('/payments', { customer: await findCustomerId(demo) });
  await app.open('PaymentDetail', { paymentId: items.find(item => item.kind === 'debt').id });
  await app.getButton(t('customers:payment.printReceipt')).waitFor();
}

async function showDetail({ app, t }) {
  await openCustomer({ app });
  await app.getByText(t('customers:ageing.over_60_days')).waitFor();
}

scene('list', async ({ app }) => {
  await app.open('Customers');
  await app.getByText(CUSTOMER_NAME).waitFor();
});

scene('detail', showDetail);

scene('record-payment', async ({ app, t }) => {
  await openCustomer({ app });
  await app.getButton(t('customers:payment.record')).click();
  await app.getButton(t('customers:payment.save')).waitFor();
});

scene('payment', openDebtPayment);

scene('form', async ({ app, demo, t }) => {
  await app.open('CustomerForm', { customerId: await findCustomerId(demo) });
  await app.getButton(t('customers:form.save')).waitFor();
});

scene('statement', async ({ app, demo }) => {
  await app.open('Statement', { customerId: await findCustomerId(demo) });
  await app.getByTestId('closing-balance').waitFor();
});

scene('collection', async ({ app, t }) => {
  await app.open('Collection');
  await app.getByText(t('customers:collection.oldestFirst')).waitFor();
});

stateScene('detail-clerk', showDetail, { role: 'clerk' });

for (const tabName of ['orders', 'payments']) {
  stateScene(`detail-${tabName}`, async ({ app, t }) => {
    await showDetail({ app, t });
    await app.getByText(t(`customers:detail.tab.${tabName}`)).click();
    await app.getByTestId('skeleton').waitFor({ state: 'hidden' });
  });
}

stateScene('detail-loading', async ({ app, demo, network }) => {
  await network.stall(`/customers/${await findCustomerId(demo)}/entries`);
  await openCustomer({ app });
});

stateScene('detail-offline', async ({ app, t }) => {
  await app.open('Customers');
  await app.getByText(CUSTOMER_NAME).waitFor();
  await app.setOffline(true);
  await openCustomer({ app });
  await app.getButton(t('common:retry')).waitFor();
});

stateScene('write-off', async ({ app, t }) => {
  await showDetail({ app, t });
  await app.getButton(t('customers:writeOff.open')).click();
  await app.getButton(t('customers:writeOff.confirm')).waitFor();
});

stateScene('void-payment', async ({ app, demo, t }) => {
  await openDebtPayment({ app, demo, t });
  await app.getButton(t('customers:void.open')).click();
  await app.getButton(t('customers:void.keep')).waitFor();
});

stateScene('statement-error', async ({ app, demo, network, t }) => {
  const customerId = await findCustomerId(demo);
  await network.fail(`/customers/${customerId}/statement`);
  await app.open('Statement', { customerId });
  await app.getButton(t('common:retry')).waitFor();
});
