const DEMO_PASSWORD = 'sizerun-demo';

const DEMO_ACCOUNTS = {
  owner: { name: 'Anna Reyes', login: 'owner@example.com', password: DEMO_PASSWORD },
  manager: { name: 'Minh Tran', login: '+12025550142', password: DEMO_PASSWORD },
  clerk: { name: 'Lily Chen', login: '+12025550187', password: DEMO_PASSWORD },
};

/** Returns a client that carries the account's token. */
async function signIn(publicApi, { login, password }) {
  const { token } = await publicApi.post('/auth/login', { login_identifier: login, password });
  return publicApi.withToken(token);
}

async function signUp(api, { login, password, name }, inviteCode) {
  const { token, member } = await api.post('/auth/signup', {
    login_identifier: login,
    password,
    name,
    invite_code: inviteCode,
  });
  return { api: api.withToken(token), member };
}

/** Returns `{api, business, store, member}`. */
async function signUpOwner(publicApi, account, businessRequest) {
  const { api } = await signUp(publicApi, account);
  return { api, ...(await api.post('/businesses', businessRequest)) };
}

/** `account.login` must be a phone number, whose invite code is returned instead of mailed. */
async function signUpMember(ownerApi, account, inviteRequest) {
  const invite = await ownerApi.post('/staff/invite', {
    login_identifier: account.login,
    ...inviteRequest,
  });
  return signUp(ownerApi, account, invite.invite_code);
}

module.exports = { DEMO_ACCOUNTS, signIn, signUpMember, signUpOwner };
