import { act, screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '@dev/jest/renderScreen';
import { navigationRef } from '@/navigation/navigationRef';
import { useDiscardGuard } from './useDiscardGuard';

async function renderForm({ isDirty }: { isDirty: boolean }) {
  const captureGuard = jest.fn();
  function TestForm() {
    captureGuard(useDiscardGuard(isDirty));
    return null;
  }
  const { getCurrentRoute } = await renderScreen(TestForm);
  return { getCurrentRoute, leaveScreen: captureGuard.mock.lastCall[0].leaveScreen };
}

test('keeps a dirty form when the user declines to discard it', async () => {
  const { getCurrentRoute } = await renderForm({ isDirty: true });

  act(() => navigationRef.goBack());
  await userEvent.press(await screen.findByText('Keep editing'));

  expect(getCurrentRoute()?.name).toBe('Tested');
});

test('leaves a dirty form without a question after a save', async () => {
  const { getCurrentRoute, leaveScreen } = await renderForm({ isDirty: true });

  act(() => leaveScreen());

  expect(getCurrentRoute()?.name).toBe('Previous');
});

test('does not navigate when a save ends after the user has left', async () => {
  const { leaveScreen } = await renderForm({ isDirty: false });
  const navigate = jest.fn();
  act(() => navigationRef.goBack());

  leaveScreen(navigate);

  expect(navigate).not.toHaveBeenCalled();
});
