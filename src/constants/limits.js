// The server enforces the same limits; see server/api/openapi.yaml.
export const MAX_LINE_COUNT = 2500;
export const MAX_LINE_QTY = 1000000;
export const MAX_VARIANT_COUNT = 2500;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PAGE_SIZE = 200;
export const MAX_NAME_LENGTH = 100;
export const MAX_PHONE_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;
/** Applies to suppliers, their payments, purchases and transfers. */
export const MAX_PURCHASING_NOTE_LENGTH = 500;
