import { pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: { csv: ['text/csv', 'text/comma-separated-values'], xlsx: 'xlsx' },
}));

const document = { uri: 'content://documents/7', name: 'stock.csv', type: 'text/csv', size: 120 };

test('returns the chosen file with its upload part', async () => {
  pick.mockResolvedValueOnce([document]);

  const file = await documentPicker.pickSpreadsheet();

  expect(file.formPart).toEqual({ uri: document.uri, name: 'stock.csv', type: 'text/csv' });
});

test('gives a file of unknown type a content type', async () => {
  pick.mockResolvedValueOnce([{ ...document, type: null }]);

  const file = await documentPicker.pickSpreadsheet();

  expect(file.formPart.type).toBe('application/octet-stream');
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickSpreadsheet()).resolves.toBeNull();
});

test('rejects on any other error', async () => {
  pick.mockRejectedValueOnce(new Error('no presenter'));

  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('no presenter');
});
