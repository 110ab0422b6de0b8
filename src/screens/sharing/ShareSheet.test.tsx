import { pressButton } from '@dev/jest/pressButton';
import { renderScreen } from '@dev/jest/renderScreen';
import { createDispatchFiles, createShareLog, DISPATCH_PATH, QUAL_DOC_IDS } from '@dev/jest/sharingFixtures';
import { createProblem, stubApi } from '@dev/jest/stubApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ShareResult } from '@/adapters/share/types';
import { ShareSheet } from './ShareSheet';

const SHARE_ROUTE = `POST ${DISPATCH_PATH}/share-logs`;

async function renderSheet(props: { document?: { id: string; title: string } } = {}, files = createDispatchFiles()) {
  const api = stubApi({
    [`GET ${DISPATCH_PATH}/files`]: files,
    [`GET ${DISPATCH_PATH}/bundle`]: 'pdf',
    [SHARE_ROUTE]: createShareLog(),
  });
  const onClose = jest.fn();
  const { adapters } = await renderScreen(() => (
    <ShareSheet dispatchId="dispatch-1" visible onClose={onClose} {...props} />
  ));
  await screen.findByRole('radio', { name: 'KakaoTalk' });
  return { api, adapters, onClose, listSharedBodies: () => api.getRequests(SHARE_ROUTE).map(({ body }) => body) };
}

async function shareThroughSystemSheet(result: ShareResult) {
  const sheet = await renderSheet();
  jest.mocked(sheet.adapters.share.shareFile).mockResolvedValue(result);
  fireEvent.press(screen.getByRole('button', { name: 'Share 3 files as one PDF' }));
  await waitFor(() => expect(sheet.adapters.share.shareFile).toHaveBeenCalled());
  return sheet;
}

function sendLinkTo(recipient: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'E-mail' }));
  fireEvent.changeText(screen.getByLabelText('Send to'), recipient);
  fireEvent.press(screen.getByRole('button', { name: /^Send link/ }));
}

test('e-mails a link to the checked groups', async () => {
  const { listSharedBodies, onClose } = await renderSheet();
  fireEvent.press(screen.getByRole('checkbox', { name: /Equipment documents/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Job documents/ }));
  sendLinkTo('safety@sejin.example');

  await screen.findByText('E-mail queued');
  expect(listSharedBodies()).toEqual([
    { channel: 'email', recipient: 'safety@sejin.example', docIds: ['idCard', 'contract'] },
  ]);
  expect(onClose).toHaveBeenCalled();
});

test("leaves out a replaced operator's documents by default", async () => {
  const qualDocs = createDispatchFiles().qualDocs.map((qualDoc) => ({
    ...qualDoc,
    isFormerOperator: qualDoc.docType === 'idCard',
  }));
  const { listSharedBodies } = await renderSheet({}, createDispatchFiles({ qualDocs }));
  sendLinkTo('safety@sejin.example');
  await waitFor(() => expect(listSharedBodies()).toMatchObject([{ docIds: ['registration', 'insurance'] }]));
});

test('starts with only the open document when it comes from the viewer', async () => {
  const { listSharedBodies } = await renderSheet({ document: { id: 'plan', title: 'Work plan' } });
  sendLinkTo('safety@sejin.example');
  await waitFor(() => expect(listSharedBodies()).toMatchObject([{ docIds: ['plan'] }]));
});

test('keeps a refused address and stays open', async () => {
  const { api, onClose } = await renderSheet();
  api.setStub(SHARE_ROUTE, createProblem(422, 'validationFailed', [{ field: 'recipient', code: 'invalidEmail' }]));
  sendLinkTo('safety@');

  await screen.findByText(/e-mail address/i);
  expect(screen.getByLabelText('Send to')).toHaveDisplayValue('safety@');
  expect(onClose).not.toHaveBeenCalled();
});

test('does not require an address after switching back to KakaoTalk', async () => {
  const { adapters } = await renderSheet();
  fireEvent.press(screen.getByRole('radio', { name: 'E-mail' }));
  fireEvent.press(screen.getByRole('radio', { name: 'KakaoTalk' }));
  jest.mocked(adapters.share.shareFile).mockResolvedValue({ status: 'shared', target: 'com.kakao.talk' });
  fireEvent.press(screen.getByRole('button', { name: /^Share 3/ }));
  expect(await screen.findByText('Added to the share log')).toBeVisible();
});

test('cannot be submitted with nothing checked', async () => {
  await renderSheet();
  fireEvent.press(screen.getByRole('checkbox', { name: /Equipment documents/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /Operator documents/ }));
  expect(screen.getByRole('button', { name: 'Choose documents to share' })).toBeDisabled();
});

test.each([
  ['com.iwilab.KakaoTalk.Share', 'kakao'],
  ['com.apple.UIKit.activity.Message', 'other'],
])('records a share to %s as channel %s', async (target, channel) => {
  const { listSharedBodies } = await shareThroughSystemSheet({ status: 'shared', target });
  await screen.findByText('Added to the share log');
  expect(listSharedBodies()).toEqual([{ channel, docIds: QUAL_DOC_IDS }]);
});

test('shows no error and records nothing when the system sheet is cancelled', async () => {
  const { listSharedBodies } = await shareThroughSystemSheet({ status: 'cancelled' });
  await waitFor(() => expect(screen.getByRole('button', { name: /^Share 3/ })).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
  expect(listSharedBodies()).toEqual([]);
});

test.each([
  ['Yes, I sent it', 1],
  ['No', 0],
])('asks when the system gives no result, and after "%s" has %i records', async (answer, expectedCount) => {
  const { listSharedBodies } = await shareThroughSystemSheet({ status: 'unconfirmed' });
  await pressButton(answer);
  await waitFor(() => expect(screen.getByRole('button', { name: /^Share 3/ })).toBeEnabled());
  expect(listSharedBodies()).toHaveLength(expectedCount);
});
