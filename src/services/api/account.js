// An owner's deletion removes every record of the business.
const DELETION_TIMEOUT_MS = 120000;

/** @param {import('./schema').UpdateUserRequest} request */
export const updateUser = (client, request) => client.patch('/me', request);

/** @param {import('./schema').ChangePasswordRequest} request */
export const changePassword = (client, request) => client.post('/me/password', request);

/** @param {import('./schema').SetRecoveryEmailRequest} request */
export const setRecoveryEmail = (client, request) => client.put('/me/recovery-email', request);

/** @param {import('./schema').DeleteAccountRequest} request */
export const deleteAccount = (client, request) =>
  client.post('/me/delete', request, { timeout: DELETION_TIMEOUT_MS });

/** @param {import('./schema').SendResetCodeRequest} request */
export const sendResetCode = (client, request) => client.post('/auth/reset-code', request);

/**
 * @param {import('./schema').ResetPasswordRequest} request
 * @returns {Promise<import('./schema').Session>}
 */
export const resetPassword = (client, request) => client.post('/auth/reset-password', request);

/** @param {import('./schema').CreateFeedbackRequest} request */
export const createFeedback = (client, request) => client.post('/feedback', request);
