import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { SignUpScreen } from './SignUpScreen';

const renderSignUp = (inviteCode, signUpResponse) =>
  renderScreen(SignUpScreen, {
    isSignedIn: false,
    params: { inviteCode },
    responses: { 'POST /auth/signup': signUpResponse },
  });

function submitAccount(password = 'correct horse') {
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ben');
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), '0912 345 678');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByText('Create account'));
}

test('refuses a short password', async () => {
  await renderSignUp(undefined, {});

  submitAccount('short');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('explains a refused invite code', async () => {
  await renderSignUp('K7MQ2', errorResponse(400, 'invalid_request', [{ field: 'invite_code' }]));

  submitAccount();

  expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
});

test('needs no code once the user says that they have none', async () => {
  const { stores } = await renderSignUp('', { token: 'token' });
  fireEvent.press(screen.getByText('I am opening my own shop'));

  submitAccount();

  await waitFor(() => expect(stores.session.isSignedIn).toBe(true));
});
