export const MAX_NAME_LENGTH = 100;
export const MAX_PHONE_LENGTH = 40;
