import { buildBusiness, buildProduct, buildStore } from '../../testing/builders';
import { buildOrder, buildOrderLine } from '../../testing/orderBuilders';
import { createFormat } from '../../utils/format';
import { buildReceipt } from './receipt';

const product = buildProduct({ colors: ['Sage'], sizes: ['S', 'M', 'L', 'XL', '2XL'] });

const renderReceipt = (overrides, options) =>
  buildReceipt(buildOrder(product, overrides), {
    business: buildBusiness(),
    store: buildStore(),
    format: createFormat(),
    paperSize: '80mm',
    getProduct: () => product,
    ...options,
  }).body.toString();

const readReceiptText = (overrides, options) =>
  renderReceipt(overrides, options).replace(/(<[^>]+>|\s)+/g, ' ');

test("prints sizes in the product's order, whatever the order of the lines", () => {
  const lines = product.variants.map(variant => buildOrderLine(product, variant)).reverse();

  expect(readReceiptText({ lines })).toContain('Colour S M L XL 2XL Pcs');
});

test('prints the previous and the new balance', () => {
  expect(readReceiptText()).toContain(
    'Owed on this order $80.00 Previous balance $1,000.00 New balance $1,080.00',
  );
});

test('adds the current balance to a reprint once it has moved on', () => {
  expect(readReceiptText({ customer_balance: '500.00' })).toContain(
    'New balance $1,080.00 Balance now $500.00',
  );
});

test('prints what was paid towards old debt at checkout', () => {
  const order = {
    paid: '80.00',
    amount_owed: '0.00',
    new_balance: '1000.00',
    customer_balance: '940.00',
  };

  expect(readReceiptText(order, { debtPaid: '60.00' })).toContain(
    'Previous balance $1,000.00 Paid towards old debt −$60.00 New balance $940.00',
  );
});

test('prints no balance for a walk-in', () => {
  expect(readReceiptText({ customer_name: undefined, new_balance: undefined })).not.toMatch(
    /balance/i,
  );
});

test('explains how a return reduced what was paid', () => {
  const text = readReceiptText({
    paid: '50.00',
    returns: [{ refund_method: 'cash', refund_amount: '40.00' }],
  });

  expect(text).toContain(
    'Paid · Cash $120.00 Refunded · Cash −$40.00 Set against other items or debt −$30.00',
  );
});

test("prints a customer's name as text", () => {
  expect(renderReceipt({ customer_name: '<b>Lee & Sons</b>' })).toContain(
    '&lt;b&gt;Lee &amp; Sons&lt;/b&gt;',
  );
});
