// The server enforces the same limits; see server/api/openapi.yaml.
export const MAX_LINE_COUNT = 2500;
export const MAX_LINE_QTY = 1000000;
export const MAX_VARIANT_COUNT = 2500;
export const MAX_PHOTO_COUNT = 10;
export const MAX_PAGE_SIZE = 200;
export const MAX_NOTE_LENGTH = 1000;
