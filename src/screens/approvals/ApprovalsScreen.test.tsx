import { createDocumentSummary, TERMS } from '@dev/jest/dispatchFixtures';
import { renderScreen } from '@dev/jest/renderScreen';
import { stubApi, type RecordedRequest } from '@dev/jest/stubApi';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ApprovalRequest } from '@/services/documentService';
import { ApprovalsScreen } from './ApprovalsScreen';

const PENDING_REQUEST: ApprovalRequest = {
  ...createDocumentSummary({ approval: 'pending' }),
  siteName: TERMS.site.name,
  kind: 'excavator',
  tonnage: 14,
  startDate: '2027-06-14',
  endDate: '2027-06-18',
  requestedByName: 'Kim Min-jun',
  requestedAt: '2027-06-08T00:38:00.000Z',
};

function renderInbox() {
  stubApi({
    'GET /approvals': ({ query }: RecordedRequest) => ({
      items: query.approval === 'pending' ? [PENDING_REQUEST] : [],
      nextCursor: null,
    }),
  });
  return renderScreen(ApprovalsScreen, { account: { roles: ['approver'] }, destinations: ['DocumentViewer'] });
}

test('counts the waiting documents', async () => {
  await renderInbox();
  expect(await screen.findByText('1 document is waiting for you')).toBeVisible();
});

test('opens a document for review', async () => {
  const { getCurrentRoute } = await renderInbox();
  fireEvent.press(await screen.findByText('Review'));
  expect(getCurrentRoute()).toMatchObject({ name: 'DocumentViewer', params: { documentId: 'document-1' } });
});

test.each([
  ['Approved', 'Documents move here once they are approved.'],
  ['Rejected', 'Documents move here once they are rejected.'],
])('the empty %s list says what fills it', async (tabName, expectedText) => {
  await renderInbox();

  fireEvent.press(screen.getByRole('tab', { name: tabName }));

  expect(await screen.findByText(expectedText)).toBeVisible();
});
