const { createCredentials } = require('../../e2e/support');
const { scene, stateScene } = require('./support');

const SIGNED_OUT = { role: null };

async function submitSignIn(app, { login, password }) {
  await app.launch();
  await app.getByTestId('sign-in-login').fill(login);
  await app.getByTestId('sign-in-password').fill(password);
  await app.getByTestId('sign-in-submit').click();
}

async function openSignedOut(app, routeName, params) {
  await app.launch();
  await app.open(routeName, params);
}

async function signInWithoutBusiness({ app, publicApi }) {
  const { login, password } = createCredentials();
  await publicApi.post('/auth/signup', { login_identifier: login, password });
  await submitSignIn(app, { login, password });
  await app.getByTestId('create-business-submit').waitFor();
}

scene('sign-in', ({ app }) => openSignedOut(app, 'SignIn'), SIGNED_OUT);

scene('sign-up', ({ app }) => openSignedOut(app, 'SignUp', { inviteCode: '' }), SIGNED_OUT);

scene('forgot-password', ({ app }) => openSignedOut(app, 'ForgotPassword'), SIGNED_OUT);

scene('create-business', signInWithoutBusiness, SIGNED_OUT);

stateScene(
  'sign-in-refused',
  async ({ app, t }) => {
    await submitSignIn(app, createCredentials());
    await app.getByText(t('errors:invalid_credentials')).waitFor();
  },
  SIGNED_OUT,
);

stateScene(
  'server-address',
  async ({ app, t }) => {
    await app.launch();
    await app.getButton(t('auth:server.title')).click();
  },
  SIGNED_OUT,
);

stateScene(
  'reset-password',
  async ({ app, t }) => {
    await openSignedOut(app, 'ForgotPassword');
    await app.getButton(t('auth:forgotPassword.haveCode')).click();
  },
  SIGNED_OUT,
);

stateScene(
  'currency-picker',
  async ({ app, publicApi, t }) => {
    await signInWithoutBusiness({ app, publicApi });
    await app.getButton(t('auth:business.currency')).click();
  },
  SIGNED_OUT,
);

scene('sign-up-owner', ({ app }) => openSignedOut(app, 'SignUp'), SIGNED_OUT);
