import { isEmpty, isEqual, pickBy, uniq } from 'lodash';

import { getActiveVariants } from '../../../components';
import { ZERO_AMOUNT } from '../../../utils/money';
import { BLANK_OPTION, listRenames, normalizeName, toSavedOptions } from './options';

// The form's values. `barcodes`, `reorderPoints` and `quantities` are keyed by draft variant ID;
// `reorderPoint` applies to the variants without an entry. A photo is `{id, path | file}`.
const BLANK_VALUES = {
  code: '',
  name: '',
  category: '',
  cost: '',
  wholesalePrice: '',
  retailPrice: '',
  photos: [],
  colors: [],
  sizes: [],
  typed: { colors: '', sizes: '' },
  reorderPoint: null,
  reorderPoints: {},
  barcodes: {},
  quantities: {},
};

const getAxis = options => (options.length > 0 ? options : [BLANK_OPTION]);

export const countVariants = ({ colors, sizes }) => getAxis(colors).length * getAxis(sizes).length;

/** Returns the `{id, color, size}` of each variant that the form describes. */
export const listDraftVariants = ({ colors, sizes }) =>
  getAxis(colors).flatMap(color =>
    getAxis(sizes).map(size => ({
      id: `${color.id}/${size.id}`,
      color: normalizeName(color.name),
      size: normalizeName(size.name),
    })),
  );

export const buildNewValues = code => ({ ...BLANK_VALUES, code });

export function buildSavedValues(product) {
  const options = { colors: toSavedOptions(product.colors), sizes: toSavedOptions(product.sizes) };
  // The server lists the active variants in the order of the draft variants.
  const variants = getActiveVariants(product);
  const draftVariants = listDraftVariants(options);
  const mapVariants = getValue =>
    Object.fromEntries(draftVariants.map(({ id }, index) => [id, getValue(variants[index])]));
  const isUniform = uniq(variants.map(variant => variant.reorder_point)).length === 1;

  return {
    ...BLANK_VALUES,
    ...options,
    code: product.code,
    name: product.name,
    category: product.category,
    cost: product.cost ?? '',
    wholesalePrice: product.wholesale_price,
    retailPrice: product.retail_price,
    photos: product.photo_paths.map((path, index) => ({
      id: path,
      path,
      thumbnailPath: product.thumbnail_paths[index],
    })),
    reorderPoint: (isUniform && variants[0].reorder_point) || null,
    reorderPoints: isUniform ? {} : mapVariants(variant => variant.reorder_point),
    barcodes: mapVariants(variant => variant.barcode ?? ''),
  };
}

const omitUnchanged = (fields, oldFields) =>
  pickBy(fields, (value, name) => !isEqual(value, oldFields[name]));

const getProductFields = values => ({
  code: values.code,
  name: values.name.trim() || values.code,
  category: values.category,
  cost: values.cost || ZERO_AMOUNT,
  retail_price: values.retailPrice,
  wholesale_price: values.wholesalePrice || values.retailPrice,
  colors: values.colors.map(option => normalizeName(option.name)),
  sizes: values.sizes.map(option => normalizeName(option.name)),
});

const getVariantFields = (values, id) => ({
  barcode: values.barcodes[id]?.trim() ?? '',
  reorder_point: values.reorderPoints[id] ?? values.reorderPoint ?? 0,
});

function listVariantChanges(values, savedValues) {
  const savedIds = new Set(listDraftVariants(savedValues).map(variant => variant.id));
  return listDraftVariants(values).flatMap(({ id, color, size }) => {
    const oldFields = getVariantFields(savedIds.has(id) ? savedValues : BLANK_VALUES, id);
    const changes = omitUnchanged(getVariantFields(values, id), oldFields);
    return isEmpty(changes) ? [] : [{ color, size, ...changes }];
  });
}

export function buildCreateRequest(values, storeId) {
  const lines = listDraftVariants(values)
    .map(({ id, color, size }) => ({ color, size, qty: values.quantities[id] }))
    .filter(line => line.qty > 0);
  return {
    ...getProductFields(values),
    variants: listVariantChanges(values, BLANK_VALUES),
    opening_stock: lines.length > 0 ? { store_id: storeId, lines } : undefined,
  };
}

/** Names only what changed, so that it does not undo an edit made elsewhere in the meantime. */
export function buildUpdateRequest(values, savedValues) {
  const getFields = formValues => ({
    ...getProductFields(formValues),
    photo_paths: formValues.photos.map(photo => photo.path).filter(Boolean),
    color_renames: listRenames(formValues.colors),
    size_renames: listRenames(formValues.sizes),
    variants: listVariantChanges(formValues, savedValues),
  });
  const changes = omitUnchanged(getFields(values), getFields(savedValues));
  // A rename can leave the list of names as it was while it changes which variants they mean.
  const { colors, sizes } = getProductFields(values);
  return {
    ...(changes.color_renames && { colors }),
    ...(changes.size_renames && { sizes }),
    ...changes,
  };
}
