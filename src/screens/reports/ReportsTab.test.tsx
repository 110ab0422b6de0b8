import { createDispatch } from '@dev/jest/dispatchFixtures';
import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createReport, REPORTS_PATH, SERVER_TIME } from '@dev/jest/reportFixtures';
import { stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { WorkReport } from '@/services/workReportService';
import { ReportsTab } from './ReportsTab';

async function renderTab(side: 'requester' | 'supplier', reports: WorkReport[]) {
  const api = stubApi({ [`GET ${REPORTS_PATH}`]: { items: reports }, [`POST ${REPORTS_PATH}/confirm`]: undefined });
  const dispatch = createDispatch({ status: 'inProgress', sides: [side] });
  const view = await renderScreen(() => <ReportsTab dispatch={dispatch} />, {
    serverTime: SERVER_TIME,
    destinations: ['WorkPhoto'],
  });
  return { api, ...view };
}

test('only the selected reports are confirmed', async () => {
  const { api } = await renderTab('requester', [
    createReport('2027-06-15', { version: 3 }),
    createReport('2027-06-14'),
  ]);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Mon 14 Jun' }));
  fireEvent.press(screen.getByRole('button', { name: 'Confirm 1 report' }));

  await screen.findByText('Report confirmed');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Confirm 1 report' })).not.toBeBusy());
  expect(api.getRequests(`POST ${REPORTS_PATH}/confirm`)).toMatchObject([
    { body: { reports: [{ id: '2027-06-15', version: 3 }] } },
  ]);
});

test("a withheld photo leads the supplier to the photo's mask editor", async () => {
  const { getCurrentRoute } = await renderTab('supplier', [
    createReport('2027-06-15', { photoKey: 'photo-1', isPhotoWithheld: true, allowedActions: ['reviewPhoto'] }),
  ]);

  await pressButton('Check');

  expect(getCurrentRoute()).toMatchObject({ name: 'WorkPhoto', params: { fileKey: 'photo-1' } });
});
