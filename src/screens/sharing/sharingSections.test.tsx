import { renderScreen } from '@dev/jest/renderScreen';
import { createDispatchFiles, createShareLog, DISPATCH_PATH } from '@dev/jest/sharingFixtures';
import { stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen } from '@testing-library/react-native';
import { QualDocsSection } from './QualDocsSection';
import { SharingFooter } from './SharingFooter';
import { SharingHistory } from './SharingHistory';

function DocumentsTab() {
  return (
    <>
      <QualDocsSection dispatchId="dispatch-1" />
      <SharingHistory dispatchId="dispatch-1" />
      <SharingFooter dispatchId="dispatch-1" />
    </>
  );
}

async function renderSections({ files = createDispatchFiles(), shareLog = createShareLog() } = {}) {
  const download = {
    id: '1',
    userName: 'Jung Seo-yeon',
    linkRecipient: null,
    docCount: 3,
    downloadedAt: shareLog.sentAt,
  };
  const api = stubApi({
    [`GET ${DISPATCH_PATH}/files`]: files,
    [`GET ${DISPATCH_PATH}/bundle`]: 'pdf',
    [`GET ${DISPATCH_PATH}/share-logs`]: { items: [shareLog], nextCursor: null },
    [`GET ${DISPATCH_PATH}/downloads`]: { items: [download], nextCursor: null },
    'POST /share-logs/share-1/revoke': shareLog,
  });
  const rendered = await renderScreen(DocumentsTab, { destinations: ['FileViewer'] });
  await screen.findByText(shareLog.recipient);
  return { api, ...rendered };
}

describe('qualification documents', () => {
  test("opens a subject's documents as one PDF", async () => {
    const { getCurrentRoute } = await renderSections();
    fireEvent.press(await screen.findByText('Registration, Insurance'));
    expect(getCurrentRoute()?.params).toMatchObject({ path: `${DISPATCH_PATH}/bundle?docIds=registration,insurance` });
  });

  test('saves everything with Download all', async () => {
    const { adapters } = await renderSections();
    fireEvent.press(screen.getByRole('button', { name: 'Download all' }));
    await screen.findByText('Saved');
    expect(adapters.fileSystem.saveCopy).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Dispatch documents.pdf' }),
    );
  });

  test('names a document that needs review instead of offering it', async () => {
    const qualDocs = createDispatchFiles().qualDocs.map((qualDoc) => ({
      ...qualDoc,
      needsReview: qualDoc.id === 'idCard',
    }));
    await renderSections({ files: createDispatchFiles({ qualDocs }) });
    expect(await screen.findByText('Not available yet: ID card')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Download Operator documents' })).toBeNull();
  });

  test('says why access ended', async () => {
    await renderSections({ files: createDispatchFiles({ qualDocAccess: 'cancelled', qualDocs: [] }) });
    expect(await screen.findByText('Access ended when the dispatch was cancelled.')).toBeVisible();
  });
});

describe('history', () => {
  test('shows an undelivered e-mail with what to do', async () => {
    await renderSections({ shareLog: createShareLog({ deliveryStatus: 'failed' }) });
    expect(screen.getByText('Not delivered')).toBeVisible();
    expect(screen.getByText('Check the address and share again.')).toBeVisible();
  });

  test('revokes a link after a confirmation', async () => {
    const { api } = await renderSections();
    fireEvent.press(screen.getByRole('button', { name: 'Revoke the link sent to safety@sejin.example' }));
    const confirmButton = await screen.findByRole('button', { name: 'Revoke link' });
    expect(api.getRequests('POST /share-logs/share-1/revoke')).toHaveLength(0);
    fireEvent.press(confirmButton);
    await screen.findByText('The link no longer opens');
    expect(api.getRequests('POST /share-logs/share-1/revoke')).toHaveLength(1);
  });

  test('shows the supplier who downloaded', async () => {
    await renderSections({ files: createDispatchFiles({ allowedActions: ['listDownloads'] }) });
    expect(await screen.findByText('Jung Seo-yeon')).toBeVisible();
  });
});
