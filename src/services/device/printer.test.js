import RNPrint from 'react-native-print';
import { printer } from './printer';

jest.mock('react-native-print', () => ({ print: jest.fn() }));

test('opens the print dialog with the document and its job name', async () => {
  await printer.printHtml({ html: '<p>Receipt</p>', jobName: 'A-1' });

  expect(RNPrint.print).toHaveBeenCalledWith({ html: '<p>Receipt</p>', jobName: 'A-1' });
});

test('rejects when printing fails', async () => {
  RNPrint.print.mockRejectedValueOnce(new Error('printer error'));

  await expect(printer.printHtml({ html: '', jobName: 'A-1' })).rejects.toThrow('printer error');
});
