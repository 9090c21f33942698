import { fireEvent, screen } from '@testing-library/react-native';

import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { buildChangedMapping, buildConfirmedMapping } from './columnMapping';
import { ImportScreen } from './ImportScreen';

const buildColumn = (index, field, overrides) => ({
  index,
  header: `Header ${index}`,
  field,
  samples: ['007'],
  is_forbidden: false,
  ...overrides,
});

const buildReport = layout => ({
  layout: {
    header_row_number: 1,
    row_count: 2,
    columns: [buildColumn(0, 'code')],
    is_complete: true,
    ignored_sheet_names: [],
    ...layout,
  },
  product_count: 1,
  new_product_count: 1,
  variant_count: 2,
  unit_count: 8,
  skipped_row_count: 0,
  row_errors: [
    {
      row_number: 3,
      code: 'price_differs',
      field: 'retail_price',
      value: '12',
      used_value: '10.00',
      is_skipped: false,
    },
  ],
  row_error_counts: [{ code: 'price_differs', count: 1 }],
});

async function chooseFile(response) {
  const app = await renderScreen(ImportScreen, {
    responses: { 'POST /product-imports': response },
  });
  app.deviceAdapters.documentPicker.pickSpreadsheet.mockResolvedValue({
    name: 'stock.csv',
    formPart: 'content',
  });
  await fireEvent.press(screen.getByText('Choose a file'));
  return app;
}

test('previews a row error with its row, value and consequence', async () => {
  await chooseFile(buildReport());

  await fireEvent.press(await screen.findByText('Preview import'));

  expect(await screen.findByText('Row 3 · Retail price · “12”')).toBeOnTheScreen();
  expect(screen.getByText(/most frequent one, \$10\.00/)).toBeOnTheScreen();
});

test('keeps the preview when the import fails, so that it can be sent again', async () => {
  const { server } = await chooseFile(buildReport());
  await fireEvent.press(await screen.findByText('Preview import'));
  server.respond('POST /product-imports', errorResponse(413, 'payload_too_large'));

  await fireEvent.press(await screen.findByText('Import 1 style'));

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(screen.getByText('Import 1 style')).toBeOnTheScreen();
});

test('names the row that makes a file unreadable', async () => {
  await chooseFile(errorResponse(400, 'invalid_request', [{ field: 'file.rows[12]' }]));

  expect(await screen.findByText(/Row 12 has a quotation mark/)).toBeOnTheScreen();
});

test('offers no preview until a column is the code or name', async () => {
  await chooseFile(buildReport({ is_complete: false, columns: [buildColumn(0, 'ignored')] }));

  expect(await screen.findByRole('button', { name: 'Preview import' })).toBeDisabled();
});

test('moves a field from the column that had it', () => {
  const columns = [buildColumn(0, 'code'), buildColumn(1, 'ignored')];

  expect(buildChangedMapping(columns, 1, 'code')).toEqual({ 0: 'ignored', 1: 'code' });
});

test('leaves out a column that the member may not set', () => {
  const columns = [buildColumn(0, 'code'), buildColumn(1, 'cost', { is_forbidden: true })];

  expect(buildConfirmedMapping(columns)).toEqual({ 0: 'code', 1: 'ignored' });
});
