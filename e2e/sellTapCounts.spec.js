const {
  addUnits,
  chooseCustomer,
  getLatestOrder,
  openCheckout,
  saveOrder,
} = require('./sellSteps');
const { expect, test } = require('./support');

const CODES = ['TS-1', 'TS-2', 'TS-3'];
const COLORS = ['Red', 'Blue'];

/** Sells 3 products × 2 colours × 5 sizes on account, and returns the number of taps. */
async function sellSizeRuns({ app, shop }, addRunsOfColor) {
  for (const code of CODES) {
    await shop.createProduct({ code, colors: COLORS, sizes: ['XS', 'S', 'M', 'L', 'XL'], qty: 9 });
  }
  const customer = await shop.createCustomer();
  await app.signIn(shop.owner);

  return app.countTaps(async () => {
    await chooseCustomer(app, customer.name);
    for (const code of CODES) {
      await app.getByTestId(`tile-${code}`).click();
      for (const color of COLORS) {
        await addRunsOfColor(color);
      }
      await app.getByTestId('grid-done').click();
    }
    await openCheckout(app);
    await saveOrder(app);
  });
}

test('a walk-in cash sale of one piece takes at most 5 taps', async ({ app, shop }) => {
  await shop.createProduct({ qty: 3 });
  await app.signIn(shop.owner);

  const tapCount = await app.countTaps(async () => {
    await addUnits(app);
    await openCheckout(app);
    await saveOrder(app);
  });

  expect(tapCount).toBeLessThanOrEqual(5);
  expect(await getLatestOrder(shop)).toMatchObject({
    status: 'paid',
    payments: [{ amount: '80.00', method: 'cash' }],
  });
});

test('each further size run of an open style takes 1 tap', async ({ app, shop }) => {
  await shop.createProduct({ qty: 3 });
  await app.signIn(shop.owner);
  await app.getByTestId('tile-TS-1').click();
  await app.getButton('Add 1 size run Red').click();

  await app.getButton('Increase Size runs Red').click();

  await expect(app.getByTestId('grid-done')).toContainText('6 pcs');
});

test('30 variants at one piece per size take at most 18 taps', async ({ app, shop }) => {
  const tapCount = await sellSizeRuns({ app, shop }, color =>
    app.getButton(`Add 1 size run ${color}`).click(),
  );

  expect(tapCount).toBeLessThanOrEqual(18);
  expect(await getLatestOrder(shop)).toMatchObject({ unit_count: 30, amount_owed: '1500.00' });
});

test('30 variants at five pieces per size take at most 30 taps', async ({ app, page, shop }) => {
  let keyPressCount = 0;

  const tapCount = await sellSizeRuns({ app, shop }, async color => {
    await app.getButton(`Add 1 size run ${color}`).click();
    const runCountField = app.getByLabel(`Size runs ${color}`);
    await runCountField.click();
    await expect(runCountField).toHaveJSProperty('selectionStart', 0);
    await expect(runCountField).toHaveJSProperty('selectionEnd', 1);
    await page.keyboard.press('5');
    keyPressCount += 1;
  });

  expect(tapCount + keyPressCount).toBeLessThanOrEqual(30);
  expect(await getLatestOrder(shop)).toMatchObject({ unit_count: 150, amount_owed: '7500.00' });
});
