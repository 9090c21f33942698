import { buildProduct } from '../../../testing/builders';
import { addOptions } from './options';
import { buildSavedValues, buildUpdateRequest } from './productValues';
import { suggestCode } from './suggestCode';

function buildRequest(getChanges, product = buildProduct({ cost: '30.00' })) {
  const savedValues = buildSavedValues(product);
  return buildUpdateRequest({ ...savedValues, ...getChanges(savedValues) }, savedValues);
}

test('an update names only the fields that changed', () => {
  expect(buildRequest(() => ({ name: 'Zip Hoodie' }))).toEqual({ name: 'Zip Hoodie' });
});

test('an edited colour is sent as a rename', () => {
  const request = buildRequest(({ colors: [sage, oat] }) => ({
    colors: [{ ...sage, name: ' Moss ' }, oat],
  }));

  expect(request).toEqual({
    colors: ['Moss', 'Oat'],
    color_renames: [{ old_name: 'Sage', new_name: 'Moss' }],
  });
});

test('removing a colour and adding it again changes nothing', () => {
  const request = buildRequest(({ colors }) => ({
    colors: addOptions([colors[0]], ['oat'], colors),
  }));

  expect(request).toEqual({});
});

test("a new size gets the product's reorder point", () => {
  const product = buildProduct({ colors: [], sizes: ['S'] });
  product.variants[0].reorder_point = 3;

  const request = buildRequest(
    ({ sizes }) => ({ sizes: addOptions(sizes, ['M'], sizes) }),
    product,
  );

  expect(request.variants).toEqual([{ color: '', size: 'M', reorder_point: 3 }]);
});

test.each([
  [[], 'S-001'],
  [['hd-010', 'HD-009', 'Tote'], 'HD-011'],
])('after the codes %j, suggests %s', (codes, expectedCode) => {
  expect(suggestCode(codes.map((code, index) => ({ id: String(index), code })))).toBe(expectedCode);
});
