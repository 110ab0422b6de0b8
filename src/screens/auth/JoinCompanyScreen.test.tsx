import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen } from '@testing-library/react-native';
import { JoinCompanyScreen } from './JoinCompanyScreen';

const PREVIEW = {
  companyName: 'Daehan Builders',
  inviterName: 'Han Dong-wook',
  email: 'a@b.example',
  role: 'approver',
};
const params = { code: 'ABCDE12345' };

test('shows who sent a typed code before joining', async () => {
  const api = stubApi({ 'POST /invitations/preview': PREVIEW });
  await renderScreen(JoinCompanyScreen);

  fireEvent.changeText(screen.getByLabelText('Invitation code'), 'abcde-12345');
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByText('Han Dong-wook invited you')).toBeOnTheScreen();
  expect(api.getRequests('POST /invitations/redeem')).toEqual([]);
});

test('explains why an account with its own work cannot move', async () => {
  stubApi({ 'POST /invitations/preview': PREVIEW, 'POST /invitations/redeem': createProblem(409, 'companyNotEmpty') });
  await renderScreen(JoinCompanyScreen, { params });

  await pressButton('Join');

  expect(await screen.findByText(/Your own company has members/)).toBeOnTheScreen();
});

test('offers another code when the linked one has expired', async () => {
  stubApi({ 'POST /invitations/preview': createProblem(422, 'invalidInvitation') });
  await renderScreen(JoinCompanyScreen, { params });

  await pressButton('Enter another code');

  expect(screen.getByLabelText('Invitation code')).toBeOnTheScreen();
});

test('leads a signed-out user to sign-up with the code', async () => {
  stubApi({ 'POST /invitations/preview': PREVIEW });
  const { getCurrentRoute } = await renderScreen(JoinCompanyScreen, {
    params,
    account: null,
    destinations: ['SignUp'],
  });

  await pressButton('Create an account');

  expect(getCurrentRoute()).toMatchObject({ name: 'SignUp', params: { invitationCode: 'ABCDE12345' } });
});
