const { scene, stateScene } = require('./support');

async function openStocktake({ app, demo }, routeName, status = 'counting') {
  const { items } = await demo.api.get('/stocktakes', { store: demo.store.id, status });
  await app.open(routeName, { stocktakeId: items[0].id });
}

async function openReview(fixtures) {
  await openStocktake(fixtures, 'StocktakeReview');
  await fixtures.app.getByTestId('stocktake-line').first().waitFor();
}

/** The style is counted already, so a tap changes nothing until the member chooses how. */
async function countHoodieAgain(fixtures) {
  const { app } = fixtures;
  await openStocktake(fixtures, 'StocktakeDetail');
  await app.getByTestId('tile-HD-204').click();
  await app.getByTestId('cell-Sage M').click({ clickCount: 3 });
}

scene('list', async ({ app, t }) => {
  await app.open('Stocktakes');
  await app.getByText(t('stocktakes:list.open')).waitFor();
});

scene('start', async ({ app, t }) => {
  await app.open('Stocktakes');
  await app.getByText(t('stocktakes:list.open')).waitFor();
  await app.getButton(t('stocktakes:start.title')).click();
});

scene('count', async fixtures => {
  await openStocktake(fixtures, 'StocktakeDetail');
  await fixtures.app.getByTestId('count-progress').waitFor();
});

scene('grid', countHoodieAgain);

scene('recount', async fixtures => {
  await countHoodieAgain(fixtures);
  await fixtures.app.getByTestId('grid-done').click();
  await fixtures.app.getByText(fixtures.t('stocktakes:recount.title')).waitFor();
});

scene('review', openReview);

scene('result', async fixtures => {
  await openStocktake(fixtures, 'StocktakeDetail', 'posted');
  await fixtures.app.getByTestId('stocktake-totals').waitFor();
});

stateScene('review-not-counted', async fixtures => {
  await openReview(fixtures);
  await fixtures.page.getByRole('radio', { name: 'Not counted' }).click();
});

stateScene('review-edit', async fixtures => {
  await openReview(fixtures);
  await fixtures.app.getButton('Change count').first().click();
});

stateScene('review-confirm', async fixtures => {
  await openReview(fixtures);
  await fixtures.app.getByTestId('update-stock').click();
});

stateScene('review-offline', async fixtures => {
  await openReview(fixtures);
  await fixtures.network.waitUntilIdle();
  await fixtures.app.setOffline(true);
});

stateScene('count-offline', async fixtures => {
  await openStocktake(fixtures, 'StocktakeDetail');
  await fixtures.app.getByTestId('count-progress').waitFor();
  await fixtures.network.waitUntilIdle();
  await fixtures.app.setOffline(true);
});

stateScene('list-empty', async ({ app, network }) => {
  await network.respond('/stocktakes', { items: [], next_cursor: null });
  await app.open('Stocktakes');
});

stateScene('list-loading', async ({ app, network }) => {
  await network.stall('/stocktakes');
  await app.open('Stocktakes');
});

stateScene('list-error', async ({ app, network, t }) => {
  await network.fail('/stocktakes');
  await app.open('Stocktakes');
  await app.getButton(t('common:retry')).waitFor();
});
