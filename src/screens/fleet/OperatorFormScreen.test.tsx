import { createOwnOperator } from '@dev/jest/fleetFixtures';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { OperatorFormScreen } from './OperatorFormScreen';

test('adds the signed-in user as the operator', async () => {
  const api = stubApi({ 'POST /my/operators': createOwnOperator() });
  const { getCurrentRoute } = await renderScreen(OperatorFormScreen, {
    account: { displayName: '이도현', phone: '01055500217' },
    destinations: ['OwnOperator'],
  });
  fireEvent.press(screen.getByRole('switch', { name: 'I operate it myself' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Excavator' }));
  fireEvent.press(screen.getByRole('checkbox', { name: /I agree to share my documents/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('OwnOperator'));
  expect(api.getRequests('POST /my/operators')[0]?.body).toEqual({
    name: '이도현',
    phone: '010-5550-0217',
    licenseKinds: ['excavator'],
    hasConsent: true,
  });
});

test("does not count the user's own consent for another operator", async () => {
  await renderScreen(OperatorFormScreen);

  await fireEventAsync.press(screen.getByRole('switch', { name: 'I operate it myself' }));
  await fireEventAsync.press(screen.getByRole('checkbox', { name: /I agree to share my documents/ }));
  await fireEventAsync.press(screen.getByRole('switch', { name: 'I operate it myself' }));

  expect(screen.getByRole('checkbox', { name: /The operator agreed/ })).not.toBeChecked();
});

test('names the license of a chosen kind', async () => {
  await renderScreen(OperatorFormScreen);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Dump truck' }));
  expect(await screen.findByText('Class 1 large vehicle license')).toBeOnTheScreen();
});

test('warns that another name needs new documents', async () => {
  const api = stubApi({ 'GET /my/operators/operator-1': createOwnOperator() });
  await renderScreen(OperatorFormScreen, { params: { operatorId: 'operator-1' } });
  fireEvent.changeText(await screen.findByLabelText('Name'), '이도현');
  fireEvent.press(screen.getByRole('checkbox', { name: /The operator agreed/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Change the name?')).toBeOnTheScreen();
  expect(api.getRequests('PUT /my/operators/operator-1')).toEqual([]);
});
