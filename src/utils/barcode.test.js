import { buildBarcodeShape } from './barcode';

// An EAN-13 has 95 modules, and each quiet zone 11.
const EAN_13_VIEW_BOX = '0 0 117 1';

test('draws a valid 13-digit code as EAN-13', () => {
  expect(buildBarcodeShape('4006381333931').viewBox).toBe(EAN_13_VIEW_BOX);
});

test.each(['4006381333932', '400638133393', 'HD-204/M'])('draws %s as Code 128', text => {
  expect(buildBarcodeShape(text).viewBox).not.toBe(EAN_13_VIEW_BOX);
});

test('draws nothing for text that no barcode can hold', () => {
  expect(buildBarcodeShape('黑色')).toBeNull();
});
