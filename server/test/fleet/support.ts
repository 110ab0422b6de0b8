import { randomInt } from 'node:crypto';
import { createAccount, type Account } from '../../dev/factories/accounts.js';
import { createFile } from '../../dev/factories/files.js';
import { DEFAULT_LOCATION } from '../../dev/factories/sites.js';
import type { MaskStatus } from '../../src/db/generated/schema.js';
import type { QualDocType } from '../../src/domain/equipment.js';
import { REQUIRED_DOC_TYPES } from '../../src/modules/qual-docs/verification.js';
import type { TestServer } from '../support/test-server.js';

interface AttachOptions {
  expiresOn?: string;
  maskStatus?: MaskStatus;
  fileKey?: string;
  isRegistrationAndInspection?: boolean;
}

export function buildEquipmentInput(overrides: object = {}) {
  return {
    kind: 'excavator',
    model: 'DX140LC-7',
    capacity: '14 t',
    plateNo: `경기02가${randomInt(1000, 10_000)}`,
    district: DEFAULT_LOCATION.district,
    baseLat: DEFAULT_LOCATION.lat,
    baseLng: DEFAULT_LOCATION.lng,
    dailyRate: 750_000,
    ...overrides,
  };
}

/** The fleet API as one supplier calls it. */
export function createFleetClient(server: TestServer, account: Account) {
  const http = server.requestAs(account);
  return {
    account,
    http,
    async addEquipment(overrides: object = {}) {
      return (await http.post('/my/equipment').send(buildEquipmentInput(overrides)).expect(201)).body;
    },
    async addOperator(overrides: object = {}) {
      const input = { name: '박상철', licenseKinds: ['excavator'], hasConsent: true, ...overrides };
      return (await http.post('/my/operators').send(input).expect(201)).body;
    },
    async getEquipment(id: string) {
      return (await http.get(`/my/equipment/${id}`).expect(200)).body;
    },
    async getOperator(id: string) {
      return (await http.get(`/my/operators/${id}`).expect(200)).body;
    },
    async attachDocument(subjectId: string, docType: QualDocType, options: AttachOptions = {}) {
      const { maskStatus = 'masked', ...fields } = options;
      const fileKey = options.fileKey ?? (await createFile(server.context, account, { maskStatus }));
      const subjectType = REQUIRED_DOC_TYPES.equipment.includes(docType) ? 'equipment' : 'operator';
      return http.post('/qual-docs').send({ subjectType, subjectId, docType, ...fields, fileKey });
    },
  };
}

export async function createSupplierClient(server: TestServer) {
  return createFleetClient(server, await createAccount(server.context, { roles: ['supplier'] }));
}

/** Sets the status directly, because advancing the clock would also render the dispatch's PDFs. */
export async function markDispatchCompleted(server: TestServer, id: string) {
  await server.context.db.updateTable('dispatches').set({ status: 'completed' }).where('id', '=', id).execute();
}

/** The value that matching and the public list read. */
export async function readStoredVerification(server: TestServer, table: 'equipment' | 'operators', id: string) {
  const query = server.context.db.selectFrom(table).select('verification').where('id', '=', id);
  return (await query.executeTakeFirstOrThrow()).verification;
}
