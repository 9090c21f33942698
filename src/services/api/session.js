const WITHOUT_TOKEN = { token: null };

/** @param {import('./schema').SignUpRequest} request */
export const signUp = (client, request) => client.post('/auth/signup', request, WITHOUT_TOKEN);

/** @param {import('./schema').SignInRequest} request */
export const signIn = (client, request) => client.post('/auth/login', request, WITHOUT_TOKEN);

export const revokeToken = (client, token) => client.post('/auth/logout', undefined, { token });

export const renewToken = client => client.post('/auth/refresh');

export const getProfile = (client, token) => client.get('/me', undefined, { token });

/** @param {import('./schema').CreateBusinessRequest} request */
export const createBusiness = (client, request) => client.post('/businesses', request);

export const acceptInvite = (client, inviteCode) =>
  client.post('/invites/accept', { invite_code: inviteCode });
