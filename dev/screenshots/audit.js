const { randomUUID } = require('node:crypto');
const { scene, stateScene } = require('./support');

const REJECTED_SALE = {
  id: randomUUID(),
  action: 'request_rejected',
  ref_type: 'order',
  ref_id: randomUUID(),
  occurred_at: new Date().toISOString(),
  created_by_name: 'Lily Chen',
  details: {
    kind: 'order',
    error_code: 'insufficient_stock',
    customer_name: 'Maya Boutique',
    lines: ['S', 'M'].map(size => ({
      product_code: 'HD-204',
      product_name: 'Fleece Hoodie',
      color: 'Sage',
      size,
      qty: 3,
      unit_price: '21.00',
    })),
    payments: [{ method: 'cash', amount: '100.00' }],
  },
};

scene('log', ({ app }) => app.open('AuditLog'));

stateScene('rejected-sale', async ({ app, network, t }) => {
  await network.respond('/audit-entries', { items: [REJECTED_SALE], next_cursor: null });
  await app.open('AuditLog');
  await app.getButton(t('audit:action.request_rejected')).click();
});

stateScene('log-empty', async ({ app, network }) => {
  await network.respond('/audit-entries', { items: [], next_cursor: null });
  await app.open('AuditLog');
});

stateScene('log-offline', async ({ app, t }) => {
  await app.setOffline(true);
  await app.open('AuditLog');
  await app.getButton(t('common:retry')).waitFor();
});
