const { scene, stateScene } = require('./support');

const STOCK_FILE = `Style,Name,Colour,Size,Price,Qty,Shelf
KN-310,Rib Cardigan,Oat,S,42,6,A1
KN-310,Rib Cardigan,Oat,M,42,-2,A1
KN-310,Rib Cardigan,Navy,M,45,9,A2
KN-310,Rib Cardigan,Navy,M,42,4,A2
SK-118,Pleated Skirt,Black,M,,12,B4
`;

async function chooseFile({ app, t }, buffer) {
  await app.open('Import');
  await app.chooseFile(app.getButton(t('data:import.chooseFile')), {
    name: 'autumn-stock.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

scene('import', ({ app }) => app.open('Import'));

scene('import-columns', async ({ app, t }) => {
  await chooseFile({ app, t }, Buffer.from(STOCK_FILE));
  await app.getButton(t('data:import.showPreview')).waitFor();
});

scene('import-preview', async ({ app, t }) => {
  await chooseFile({ app, t }, Buffer.from(STOCK_FILE));
  await app.getButton(t('data:import.showPreview')).click();
  await app.getByText(t('data:report.notSaved')).waitFor();
});

stateScene('import-refused', async ({ app, t }) => {
  await chooseFile({ app, t }, Buffer.from('code,name\nA,Café\n', 'latin1'));
  await app.getByText(t('data:fileError.encoding')).waitFor();
});

scene('export', async ({ app, t }) => {
  await app.open('Export');
  await app.getByText(t('data:export.contents.orders')).click();
});
