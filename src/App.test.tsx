import { createAccount } from '@dev/jest/createAccount';
import { createOfferTask, createTaskList } from '@dev/jest/createTasks';
import { createTestAdapters, type TestAdapters } from '@dev/jest/createTestAdapters';
import '@dev/jest/setUpRendering';
import { startTestServices } from '@dev/jest/startTestServices';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { App } from './App';
import type { Role } from './stores/useSessionStore';

function renderApp(adapters: TestAdapters) {
  return renderAsync(<App adapters={adapters} apiBaseUrl="https://api.test" />);
}

async function getTabNames() {
  await screen.findByRole('tab', { name: 'Profile' });
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

test.each<[Role, string[]]>([
  ['requester', ['Home', 'Jobs', 'Profile']],
  ['supplier', ['Home', 'Jobs', 'Equipment', 'Profile']],
  ['approver', ['Home', 'Jobs', 'Approvals', 'Profile']],
])('shows the tabs of the role %s', async (role, expectedTabNames) => {
  stubApi({ 'GET /account': createAccount({ roles: [role] }) });

  await renderApp(await startTestServices({ account: { roles: [role] } }));

  expect(await getTabNames()).toEqual(expectedTabNames);
});

test('follows the language of the phone', async () => {
  const adapters = { ...createTestAdapters(), locale: { getLanguageCodes: () => ['ja', 'ko', 'en'] } };

  await renderApp(await startTestServices({ account: null, adapters }));

  expect(await screen.findByRole('button', { name: '로그인' })).toBeOnTheScreen();
});

test('returns to Sign in, with the reason, when the server has ended the session', async () => {
  const refusal = createProblem(401, 'unauthenticated');
  stubApi({ 'GET /account': refusal, 'POST /auth/refresh': refusal });

  await renderApp(await startTestServices());

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('opens Sign in when the keychain is unreadable', async () => {
  const adapters = await startTestServices({ account: null });
  jest.spyOn(adapters.keychain, 'getSecret').mockRejectedValue(new Error('The keystore is locked'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await renderApp(adapters);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('refetches stale data when the user returns to a tab', async () => {
  const api = stubApi({ 'GET /account': createAccount(), 'GET /tasks': createTaskList() });
  await renderApp(await startTestServices());
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  api.setStub('GET /tasks', createTaskList([createOfferTask()]));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));

  expect(await screen.findByText('Answer offer: Crane 50 t')).toBeOnTheScreen();
});
