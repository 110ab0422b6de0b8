import { createAccount } from '@dev/jest/createAccount';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SignUpScreen } from './SignUpScreen';

const SESSION = { account: createAccount(), accessToken: 'access-1', refreshToken: 'refresh-1' };
const PROFILE = { displayName: 'Kim Min-jun', identifier: '010-5550-0142', password: 'excavator-14', language: 'en' };

function fillProfile() {
  fireEvent.changeText(screen.getByLabelText('Your name'), PROFILE.displayName);
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), PROFILE.identifier);
  fireEvent.changeText(screen.getByLabelText('Password'), PROFILE.password);
}

async function submitWithCompany(bizRegNo = '123-45-67891') {
  fillProfile();
  fireEvent.press(screen.getByRole('checkbox', { name: /Supplier/ }));
  fireEvent.changeText(screen.getByLabelText('Company name'), 'Hanul');
  fireEvent.changeText(screen.getByLabelText('Business registration number'), bizRegNo);
  await pressButton('Create account');
}

test('sends the profile, the roles and the company', async () => {
  const api = stubApi({ 'POST /auth/signup': SESSION });
  await renderScreen(SignUpScreen, { account: null });

  await submitWithCompany();

  await waitFor(() =>
    expect(api.requests[0]?.body).toEqual({
      ...PROFILE,
      roles: ['supplier'],
      company: { name: 'Hanul', bizRegNo: '123-45-67891' },
    }),
  );
});

test('marks every empty field and sends nothing', async () => {
  const api = stubApi();
  await renderScreen(SignUpScreen, { account: null });

  await pressButton('Create account');

  expect(await screen.findAllByText('This is required.')).toHaveLength(6);
  expect(api.requests).toEqual([]);
});

test('shows a validation summary beside the submit button', async () => {
  await renderScreen(SignUpScreen, { account: null });

  await pressButton('Create account');

  expect(await screen.findByText('Check the marked entries.')).toBeOnTheScreen();
});

test('asks about a wrong check digit before sending the number', async () => {
  const api = stubApi({ 'POST /auth/signup': SESSION });
  await renderScreen(SignUpScreen, { account: null });
  await submitWithCompany('123-45-67890');
  await screen.findByText('Is this number right?');
  expect(api.requests).toEqual([]);

  await pressButton('It is right');

  await waitFor(() => expect(api.requests).toHaveLength(1));
});

test("shows the server's field error with its limit", async () => {
  stubApi({
    'POST /auth/signup': createProblem(422, 'validationFailed', [{ field: 'password', code: 'tooShort', limit: 8 }]),
  });
  await renderScreen(SignUpScreen, { account: null });

  await submitWithCompany();

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('sends an invitation code instead of roles and company', async () => {
  const api = stubApi({ 'POST /auth/signup': SESSION });
  await renderScreen(SignUpScreen, { account: null });
  fillProfile();
  await pressButton('I have an invitation code');
  fireEvent.changeText(screen.getByLabelText('Invitation code'), 'ABCDE-12345');

  await pressButton('Create account');

  await waitFor(() => expect(api.requests[0]?.body).toEqual({ ...PROFILE, invitationCode: 'ABCDE-12345' }));
});
