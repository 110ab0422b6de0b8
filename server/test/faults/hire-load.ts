import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createEquipment, createOperator } from '../../dev/factories/fleet.js';
import { createSite } from '../../dev/factories/sites.js';
import { getToday } from '../../src/clock.js';
import { addCalendarDays } from '../../src/domain/calendar.js';
import type { ApiProcess, Deployment } from './deployment.js';

const CLIENT_COUNT = 6;
const RETRY_DELAY_MS = 100;
const DOCUMENTS_PER_DISPATCH = 3;

/** Clients that each request, offer and accept one hire after another. */
export class HireLoad {
  /** The dispatches whose acceptance the API acknowledged. */
  readonly hires: { dispatchId: string; requester: Account }[] = [];
  /** The status of each call that was repeated, or `noResponse`. */
  readonly failures: (number | 'noResponse')[] = [];
  private readonly clients: Promise<void>[];
  private isStopping = false;
  private readonly testEnd = new AbortController();

  constructor(
    private readonly deployment: Deployment,
    public api: ApiProcess,
  ) {
    this.clients = Array.from({ length: CLIENT_COUNT }, () => this.runClient());
    onTestFinished(() => this.testEnd.abort());
  }

  /** Repeats the call with the same key after a 5xx or a lost response, as the app does. */
  private async post(account: Account, path: string, body: object) {
    const key = randomUUID();
    for (;;) {
      const request = this.api.requestAs(account).post(path).set('Idempotency-Key', key).send(body);
      const response = await request.catch(() => undefined);
      if (response?.ok) return response.body;
      if (response?.clientError) throw new Error(`POST ${path} returned ${response.text}`);
      this.failures.push(response?.status ?? 'noResponse');
      await setTimeout(RETRY_DELAY_MS, undefined, { signal: this.testEnd.signal });
    }
  }

  private async runClient() {
    const { context } = this.deployment;
    const requester = await createAccount(context, { roles: ['requester'] });
    const supplier = await createAccount(context, { roles: ['supplier'] });
    const { id: siteId } = await createSite(context, requester);
    const { id: equipmentId, kind, tonnage: capacity } = await createEquipment(context, supplier);
    await createOperator(context, supplier);

    for (let dayCount = 1; !this.isStopping; dayCount++) {
      const date = addCalendarDays(getToday(context.clock), dayCount);
      const terms = {
        siteId,
        kind,
        capacity,
        startDate: date,
        endDate: date,
        hours: '08:00-17:00',
        offeredRate: 750_000,
      };
      const request = await this.post(requester, '/requests', terms);
      const { offers } = await this.post(requester, `/requests/${request.id}/offers`, { equipmentId });
      const { dispatchId } = await this.post(supplier, `/offers/${offers[0].id}/accept`, {});
      this.hires.push({ dispatchId, requester });
    }
  }

  /** Resolves when every client has had time for another hire. */
  async waitForProgress() {
    const expectedCount = this.hires.length + 2 * CLIENT_COUNT;
    await Promise.race([expect.poll(() => this.hires.length).toBeGreaterThanOrEqual(expectedCount), ...this.clients]);
  }

  /** Each client finishes its current hire. */
  async stop() {
    this.isStopping = true;
    await Promise.all(this.clients);
  }

  /** Each acknowledged hire exists once, with readable documents and delivered mail, and nothing else exists. */
  async expectEachHireOnce() {
    const { db } = this.deployment.context;
    const countRows = async (table: 'dispatchRequests' | 'offers' | 'dispatches' | 'generatedDocs') =>
      (await db.selectFrom(table).select('id').execute()).length;
    const pendingDocuments = db.selectFrom('generatedDocs').select('id').where('fileKey', 'is', null);
    const queuedMail = db.selectFrom('mailMessages').select('id').where('status', '=', 'queued');
    await expect.poll(() => pendingDocuments.unionAll(queuedMail).execute()).toEqual([]);

    const hireCount = this.hires.length;
    for (const table of ['dispatchRequests', 'offers', 'dispatches'] as const) {
      expect(await countRows(table), table).toBe(hireCount);
    }
    expect(await countRows('generatedDocs')).toBe(DOCUMENTS_PER_DISPATCH * hireCount);
    const files = await db.selectFrom('files').select('key').where('purpose', '=', 'generatedDoc').execute();
    expect(files).toHaveLength(DOCUMENTS_PER_DISPATCH * hireCount);

    for (const { dispatchId, requester } of this.hires) {
      const documents = await db
        .selectFrom('generatedDocs')
        .select('fileKey')
        .where('dispatchId', '=', dispatchId)
        .execute();
      expect(documents).toHaveLength(DOCUMENTS_PER_DISPATCH);
      for (const { fileKey } of documents) await this.api.requestAs(requester).get(`/files/${fileKey}`).expect(200);
    }

    // SMTP delivers at least once: a message that was sent just before a crash is sent again, with the same id.
    const messageIds = new Set(this.deployment.inbox.messages.map(({ messageId }) => messageId));
    expect(messageIds.size).toBe((await db.selectFrom('mailMessages').select('id').execute()).length);
  }
}
