/** Counts the first `lineCount` lines as the stock on record, plus `deltasByIndex`. */
async function countLines(api, stocktake, { lineCount, deltasByIndex }) {
  const path = `/stocktakes/${stocktake.id}/lines`;
  const { items } = await api.get(path, { limit: lineCount });
  await api.patch(path, {
    lines: items.map((line, index) => ({
      variant_id: line.variant_id,
      counted: Math.max(line.expected + (deltasByIndex[index] ?? 0), 0),
    })),
  });
}

/** Adds a posted stocktake of the stall's hats, and an open one of its tops. */
module.exports = async function loadStocktakes({ api, stores }) {
  const startStocktake = category => api.post('/stocktakes', { store_id: stores[0].id, category });

  const hatStocktake = await startStocktake('Hats');
  await countLines(api, hatStocktake, { lineCount: 200, deltasByIndex: { 1: 2, 4: -1 } });
  await api.post(`/stocktakes/${hatStocktake.id}/post`);

  await countLines(api, await startStocktake('Tops'), {
    lineCount: 91,
    deltasByIndex: { 12: -1, 32: -2, 41: -1, 55: 2, 78: -3 },
  });
};
