export const FIELDS_BY_KIND = {
  products: [
    'ignored',
    'code',
    'name',
    'category',
    'color',
    'size',
    'barcode',
    'retail_price',
    'wholesale_price',
    'cost',
    'quantity',
    'size_quantity',
    'options',
    'option_name',
    'option_value',
    'other_option',
    'parent_code',
    'reorder_point',
    'archived',
  ],
  customers: ['ignored', 'name', 'phone', 'tier', 'opening_balance', 'credit_limit', 'note'],
};

const REPEATABLE_FIELDS = [
  'ignored',
  'size_quantity',
  'option_name',
  'option_value',
  'other_option',
];

const buildMapping = (columns, getField) =>
  Object.fromEntries(columns.map(column => [column.index, getField(column)]));

/** Gives `field` to the column at `index`, and takes it from the column that had it. */
export const buildChangedMapping = (columns, index, field) =>
  buildMapping(columns, column => {
    if (column.index === index) {
      return field;
    }
    return column.field === field && !REPEATABLE_FIELDS.includes(field) ? 'ignored' : column.field;
  });

/** The mapping that imports what the preview showed: without the columns that the member may not set. */
export const buildConfirmedMapping = columns =>
  buildMapping(columns, column => (column.is_forbidden ? 'ignored' : column.field));
