const { scene, stateScene } = require('./support');

async function openJournal({ app }) {
  await app.open('CashJournal');
  await app.getByTestId('cash-balance').waitFor();
}

async function countDrawer({ app, t }) {
  await app.open('DayClose');
  await app.getByLabel(t('cash:dayClose.counted')).fill('390');
  await app.getByText(t('cash:dayClose.history')).waitFor();
}

scene('journal', openJournal);

scene('entry', async ({ app, t }) => {
  await openJournal({ app });
  await app.getByText(t('cash:kind.cash_variance')).click();
  await app.getByText(t('cash:entry.balanceAfter')).waitFor();
});

scene('movement', async ({ app, t }) => {
  await openJournal({ app });
  await app.getButton(t('cash:movement.title')).click();
  await app.getButton(t('cash:movement.save.cash_in')).waitFor();
});

scene('day-close', countDrawer);

stateScene('day-close-difference', async ({ app, t }) => {
  await countDrawer({ app, t });
  await app.getButton(t('cash:dayClose.save')).click();
  await app.getButton(t('cash:dayClose.recount')).waitFor();
});

stateScene('journal-loading', async ({ app, network }) => {
  await network.stall('/cash-entries');
  await app.open('CashJournal');
  await app.getByTestId('skeleton').waitFor();
});

stateScene('journal-error', async ({ app, network, t }) => {
  await network.fail('/cash-entries');
  await app.open('CashJournal');
  await app.getButton(t('common:retry')).waitFor();
});
