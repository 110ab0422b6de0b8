import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi } from '@dev/jest/stubApi';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AvailabilityScreen } from './AvailabilityScreen';

const SUBJECT = { subjectType: 'equipment', subjectId: 'equipment-1' };
const ENTRIES = [
  { id: 'booking-1', startDate: '2027-05-21', endDate: '2027-05-22', dispatchId: 'dispatch-1', siteName: 'Dongtan' },
  { id: 'booking-2', startDate: '2027-05-24', endDate: '2027-05-24', dispatchId: null, siteName: null },
];

async function renderCalendar() {
  const api = stubApi({
    'GET /my/calendar': { items: ENTRIES },
    'POST /unavailable-dates': ENTRIES[1],
    'DELETE /unavailable-dates/booking-2': undefined,
  });
  const { getCurrentRoute } = await renderScreen(AvailabilityScreen, {
    params: SUBJECT,
    serverTime: '2027-05-20T00:00:00Z',
    destinations: ['DispatchDetail'],
  });
  await screen.findByText('Dispatch · Dongtan');
  return { api, getCurrentRoute };
}

test('marks the range between two tapped days, in either order', async () => {
  const { api } = await renderCalendar();
  await fireEventAsync.press(screen.getByLabelText('Fri 28 May'));
  await fireEventAsync.press(screen.getByLabelText('Wed 26 May'));
  await fireEventAsync.press(screen.getByLabelText('Mark unavailable'));
  await screen.findByText('Marked unavailable');
  expect(api.getRequests('POST /unavailable-dates')[0]?.body).toEqual({
    ...SUBJECT,
    startDate: '2027-05-26',
    endDate: '2027-05-28',
  });
});

test('does not let a past day be selected', async () => {
  await renderCalendar();
  expect(screen.getByLabelText('Wed 19 May')).toBeDisabled();
});

test('opens the dispatch of a booked day', async () => {
  const { getCurrentRoute } = await renderCalendar();
  await fireEventAsync.press(screen.getByLabelText('Sat 22 May, Dispatch'));
  expect(getCurrentRoute()).toMatchObject({ name: 'DispatchDetail', params: { dispatchId: 'dispatch-1' } });
});

test('frees unavailable dates after a confirmation', async () => {
  const { api } = await renderCalendar();
  await fireEventAsync.press(screen.getByLabelText('Make 24 May available'));
  await fireEventAsync.press(await screen.findByLabelText('Make available'));
  await waitFor(() => expect(api.getRequests('DELETE /unavailable-dates/booking-2')).toHaveLength(1));
});
