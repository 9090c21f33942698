import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { SignInScreen } from './SignInScreen';

const renderSignIn = loginResponse =>
  renderScreen(SignInScreen, {
    isSignedIn: false,
    responses: { 'POST /auth/login': loginResponse },
  });

function submitCredentials() {
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByText('Sign in'));
}

test('signs in', async () => {
  const { stores } = await renderSignIn({ token: 'token' });

  submitCredentials();

  await waitFor(() => expect(stores.session.isSignedIn).toBe(true));
});

test('explains a wrong password and keeps what was typed', async () => {
  await renderSignIn(errorResponse(401, 'invalid_credentials'));

  submitCredentials();

  expect(await screen.findByText(/password is wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
});

test('changes the server address', async () => {
  const { stores } = await renderSignIn({});
  fireEvent.press(screen.getByText('Server address'));

  fireEvent.changeText(await screen.findByDisplayValue('https://shop.test'), 'Market.example/');
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() => expect(stores.session.serverAddress).toBe('https://market.example'));
});
