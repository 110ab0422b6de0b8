import sharp from 'sharp';
import { beforeAll, beforeEach, vi } from 'vitest';
import type { Account } from '../../dev/factories/accounts.js';
import type { Database } from '../../src/db/database.js';
import type { MaskedUpload } from '../../src/masking/masking-pool.js';
import { setUpTestServer, TODAY, type TestServer } from '../support/test-server.js';
import type { Operation } from './contract.js';
import { createOperationTable, type OperationEntry, type OperationInput } from './operation-table.js';
import { createScenario, type Scenario } from './scenario.js';

const IDEMPOTENCY_KEY = 'api-test-key';
const blankPhoto = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

const MASKED_PHOTO: MaskedUpload = {
  maskStatus: 'notApplicable',
  reviewPageIndexes: [],
  canConfirmNoNumber: false,
  suggestedExpiresOn: null,
  document: { content: blankPhoto, contentType: 'image/jpeg' },
  pages: [{ image: { jpeg: blankPhoto, width: 64, height: 64 }, scan: null }],
};

/** Unlike `encodeURIComponent`, this accepts a lone surrogate, and sends the invalid UTF-8 bytes of U+D800 for it. */
function encodeUrlPart(value: unknown) {
  return String(value)
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

function buildUrl({ path }: Operation, { params = {}, query = {} }: OperationInput) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeUrlPart(value)}`),
  );
  return `${path.replaceAll(/\{(\w+)\}/g, (_, name) => encodeUrlPart(params[name]))}?${pairs.join('&')}`;
}

class ApiHarness {
  scenario!: Scenario;
  table!: Record<string, OperationEntry>;

  constructor(readonly server: TestServer) {}

  getEntry({ operationId }: Operation) {
    const entry = this.table[operationId];
    if (!entry) throw new Error(`operation-table.ts has no entry for ${operationId}`);
    return entry;
  }

  getCaller(operation: Operation) {
    const { roles, caller } = this.getEntry(operation);
    return roles === 'public' ? null : (caller ?? this.scenario[roles[0]!]);
  }

  sendRequest(
    operation: Operation,
    caller: Account | null = this.getCaller(operation),
    input: OperationInput = this.getEntry(operation),
  ) {
    const agent = caller ? this.server.requestAs(caller) : this.server.requestAnonymously();
    const request = agent[operation.method](buildUrl(operation, input)).set('Idempotency-Key', IDEMPOTENCY_KEY);
    if (!operation.isMultipart) return request.type('json').send(JSON.stringify(input.body));

    for (const [name, value] of Object.entries(input.body ?? {})) request.field(name, String(value));
    return request.attach('file', blankPhoto, 'photo.jpg');
  }

  /** The server uses one transaction during `run`, which is then rolled back, so every call meets the same rows. */
  async runAndRollBack<Result>(run: (transaction: Database) => PromiseLike<Result>) {
    const { context } = this.server;
    const { db } = context;
    const transaction = await db.startTransaction().execute();
    context.db = transaction;
    try {
      return await run(transaction);
    } finally {
      context.db = db;
      await transaction.rollback().execute();
      await db.deleteFrom('attemptCounters').execute();
    }
  }
}

/** Starts a server with one scenario for the calling test file. No PDF is rendered and no upload is scanned. */
export function setUpApiHarness() {
  const server = setUpTestServer();
  const harness = new ApiHarness(server);
  const stubThreadPools = () => {
    vi.spyOn(server.context.maskingPool, 'maskUpload').mockResolvedValue(MASKED_PHOTO);
    vi.spyOn(server.context.pdfPool, 'renderDocument').mockResolvedValue(Buffer.from('document'));
    vi.spyOn(server.context.pdfPool, 'mergeDocuments').mockResolvedValue(Buffer.from('bundle'));
  };
  beforeAll(async () => {
    stubThreadPools();
    server.setSeoulTime(TODAY);
    harness.scenario = await createScenario(server);
    harness.table = createOperationTable(harness.scenario);
  });
  beforeEach(stubThreadPools);
  return harness;
}
