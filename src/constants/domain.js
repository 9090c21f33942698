export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'other'];

export const TIERS = ['retail', 'wholesale'];

export const PERMISSIONS = [
  'view_cost',
  'view_reports',
  'void_order',
  'edit_products',
  'purchases',
  'transfers',
  'stocktake',
  'expenses',
  'manage_staff',
];
