import type { Updateable } from 'kysely';
import type { Account } from '../../dev/factories/accounts.js';
import { createScheduledDispatch, type DispatchOptions } from '../../dev/factories/dispatches.js';
import type { Dispatches } from '../../src/db/generated/schema.js';
import type { DispatchFiles } from '../../src/modules/sharing/schemas.js';
import type { TestServer } from '../support/test-server.js';

/** A scheduled dispatch from 2027-05-21 to 2027-05-25, with the sharing calls bound to it. */
export async function createSharedDispatch(server: TestServer, options?: DispatchOptions) {
  const fixture = await createScheduledDispatch(server.context, options);
  const { dispatch, requester } = fixture;
  const { db } = server.context;
  const path = `/dispatches/${dispatch.id}`;
  const { qualDocs, jobDocIds }: DispatchFiles = (await server.requestAs(requester).get(`${path}/files`)).body;
  const qualDocIds = qualDocs.map(({ id }) => id);
  const idCard = qualDocs.find(({ docType }) => docType === 'idCard')!;
  // Unique per dispatch, because the daily limit per recipient spans the tests of a file.
  const recipient = `${dispatch.id}@sejin.example`;

  function shareByEmail(sender: Account = requester, body: object = {}) {
    return server
      .requestAs(sender)
      .post(`${path}/share-logs`)
      .send({ channel: 'email', docIds: qualDocIds, recipient, ...body });
  }

  return {
    ...fixture,
    path,
    qualDocs,
    qualDocIds,
    jobDocIds,
    idCard,
    recipient,
    shareByEmail,
    getBundle: (account: Account, docIds = qualDocIds) =>
      server
        .requestAs(account)
        .get(`${path}/bundle`)
        .query({ docIds: docIds.join(',') }),
    listShareLogs: async (account: Account = requester) =>
      (await server.requestAs(account).get(`${path}/share-logs`)).body.items,
    listDownloads: async () => (await server.requestAs(fixture.supplier).get(`${path}/downloads`)).body.items,
    updateDispatch: (values: Updateable<Dispatches>) =>
      db.updateTable('dispatches').set(values).where('id', '=', dispatch.id).execute(),
    markForReview: (fileKey: string) =>
      db.updateTable('files').set({ maskStatus: 'needsReview' }).where('key', '=', fileKey).execute(),

    /** Shares by e-mail and returns the path of the link in the delivered message. */
    async sendLink(sender: Account = requester, body: object = {}) {
      const response = await shareByEmail(sender, body).expect(201);
      await server.runQueuedJobs();
      const message = server.inbox.messages.findLast(({ to }) => to === recipient);
      return { shareLogId: response.body.id as string, linkPath: message!.text.match(/\/links\/\S+/)![0] };
    },
  };
}
