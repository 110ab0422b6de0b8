import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text } from 'react-native';
import { navigationRef } from '@/navigation/navigationRef';
import { endSession } from '@/services/session';
import { renderScreen } from '@dev/jest/renderScreen';
import { ApiError } from '@/services/apiError';
import { ModalSheet } from './ModalSheet';
import { ReasonSheet } from './ReasonSheet';
import { useFeedback } from './feedbackContext';

function StackedSheets() {
  const [isInnerOpen, setIsInnerOpen] = useState(false);
  return (
    <>
      <Text>Screen content</Text>
      <ModalSheet visible title="Outer" onClose={() => {}}>
        <Text onPress={() => setIsInnerOpen(true)}>Open inner</Text>
        <ModalSheet visible={isInnerOpen} title="Inner" onClose={() => setIsInnerOpen(false)} />
      </ModalSheet>
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('exposes only the top sheet to screen readers', async () => {
  await renderScreen(StackedSheets);

  fireEvent.press(screen.getByText('Open inner'));

  expect(screen.getByText('Inner')).toBeOnTheScreen();
  expect(screen.queryByText('Outer')).toBeNull();
  expect(screen.queryByText('Screen content')).toBeNull();
});

test("closes only the top sheet on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(StackedSheets);
  fireEvent.press(screen.getByText('Open inner'));

  const [, newestListener] = addListener.mock.lastCall!;
  act(() => void newestListener({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByText('Inner')).toBeNull();
  expect(screen.getByText('Outer')).toBeOnTheScreen();
});

test('hides a sheet while another screen is above its own', async () => {
  await renderScreen(StackedSheets, { destinations: ['Sites'] });

  act(() => navigationRef.navigate('Sites'));

  expect(screen.queryByText('Outer')).not.toBeOnTheScreen();
});

test('declines an open confirmation when the session ends', async () => {
  const onAnswer = jest.fn();
  function Question() {
    const { confirm } = useFeedback();
    return <Text onPress={() => confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onAnswer)}>Ask</Text>;
  }
  await renderScreen(Question);
  fireEvent.press(screen.getByText('Ask'));

  await act(() => endSession('expired'));

  expect(onAnswer).toHaveBeenCalledWith(false);
});

describe('ReasonSheet', () => {
  async function submitReason(onSubmit: (reason: string) => Promise<void>) {
    const onClose = jest.fn();
    await renderScreen(() => (
      <ReasonSheet visible title="Reject?" confirmLabel="Reject" onClose={onClose} onSubmit={onSubmit} />
    ));
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong end date');
    fireEvent.press(screen.getByText('Reject'));
    return onClose;
  }

  test('submits the reason and closes', async () => {
    const onSubmit = jest.fn().mockResolvedValue(undefined);

    const onClose = await submitReason(onSubmit);

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onSubmit).toHaveBeenCalledWith('Wrong end date');
  });

  test('keeps the reason when submission fails', async () => {
    await submitReason(() => Promise.reject(new ApiError('offline')));

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong end date');
  });
});
