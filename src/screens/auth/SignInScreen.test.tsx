import { createAccount } from '@dev/jest/createAccount';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SignInScreen } from './SignInScreen';

const SESSION = { account: createAccount(), accessToken: 'access-1', refreshToken: 'refresh-1' };

function submitCredentials() {
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), '010-5550-0142');
  fireEvent.changeText(screen.getByLabelText('Password'), 'excavator-14');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('stores the tokens in the keychain and not in the device storage', async () => {
  stubApi({ 'POST /auth/signin': SESSION });
  const { adapters } = await renderScreen(SignInScreen, { account: null });

  submitCredentials();

  await waitFor(async () => expect(await adapters.keychain.getSecret('session')).toContain('refresh-1'));
  expect([...adapters.storage.items.values()].join()).not.toContain('refresh-1');
});

test('shows wrong credentials inline and keeps the typed phone number', async () => {
  stubApi({ 'POST /auth/signin': createProblem(401, 'wrongCredentials') });
  await renderScreen(SignInScreen, { account: null });

  submitCredentials();

  expect(await screen.findByText('Phone number, e-mail or password is wrong.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('010-5550-0142')).toBeOnTheScreen();
});

test('shows "Needs connection" when offline', async () => {
  await renderScreen(SignInScreen, { account: null, isOnline: false });

  submitCredentials();

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

test('sends one request for a double press', async () => {
  const api = stubApi({ 'POST /auth/signin': createProblem(401, 'wrongCredentials') });
  await renderScreen(SignInScreen, { account: null });

  submitCredentials();
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await screen.findByText('Phone number, e-mail or password is wrong.');
  expect(api.requests).toHaveLength(1);
});
