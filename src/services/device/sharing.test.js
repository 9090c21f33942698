import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ fileName }) => ({ filePath: `/cache/${fileName}.pdf` })),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

global.FileReader = class {
  readAsDataURL(blob) {
    this.result = `data:${blob.type};base64,QUJD`;
    this.onload();
  }
};

const getShareOptions = () => Share.open.mock.lastCall[0];

test('shares the generated PDF file', async () => {
  await sharing.sharePdf({ html: '<p>Statement</p>', fileName: 'statement' });

  expect(getShareOptions()).toMatchObject({
    url: 'file:///cache/statement.pdf',
    type: 'application/pdf',
  });
});

test.each([
  ['Maya / Linh #2', 'Maya-Linh-2'],
  ['小票', '小票-'],
])('names the PDF of "%s" "%s"', async (fileName, expected) => {
  await sharing.sharePdf({ html: '', fileName });

  expect(generatePDF.mock.lastCall[0].fileName).toBe(expected);
});

test('shares a download as a data URL without MIME parameters', async () => {
  await sharing.shareFile({ blob: { type: 'text/csv; charset=utf-8' }, fileName: 'orders.csv' });

  expect(getShareOptions().url).toBe('data:text/csv;base64,QUJD');
});

test('leaves the file extension to Android', async () => {
  await sharing.shareFile({ blob: { type: 'text/csv' }, fileName: 'orders.csv' });

  expect(getShareOptions().filename).toBe(
    Platform.select({ android: 'orders', ios: 'orders.csv' }),
  );
});

test('does not treat a closed share sheet as an error', async () => {
  await sharing.shareText('Invite code');

  expect(getShareOptions()).toEqual({ message: 'Invite code', failOnCancel: false });
});
