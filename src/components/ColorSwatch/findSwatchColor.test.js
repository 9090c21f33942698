import { findSwatchColor } from './findSwatchColor';

test.each([
  ['深蓝色', 'navy'],
  ['Xanh Than', 'navy'],
  ['Navy Blue', 'navy'],
  ['Washed black', 'black'],
  ['Đỏ'.normalize('NFD'), 'red'],
])('%s has the swatch of %s', (colorName, englishName) => {
  expect(findSwatchColor(colorName)).toMatch(/^#/);
  expect(findSwatchColor(colorName)).toBe(findSwatchColor(englishName));
});

test('a name that only starts like a colour has no swatch', () => {
  expect(findSwatchColor('Tangerine')).toBeUndefined();
});
