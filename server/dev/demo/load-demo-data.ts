import type { AppContext } from '../../src/context.js';
import { runInTransaction } from '../../src/db/database.js';
import { scheduledJobs } from '../../src/jobs/registry.js';
import { createInvitation } from '../../src/modules/companies/invitations.js';
import { runQueuedJobs } from '../due-jobs.js';
import { createAccount, type Account } from '../factories/accounts.js';
import { TEST_LOGINS } from '../test-logins.js';
import { createDemoJobs, type DemoScene } from './jobs.js';
import { createNationwideFleet, type DemoSupplier } from './nationwide-fleet.js';
import { createDemoSites } from './sites.js';
import { DemoSteps } from './steps.js';
import { createSupplierFleet } from './supplier-fleet.js';
import { createTimeline } from './timeline.js';

const SIGN_UP_DAY = -91;
const OSAN_DISTRICT_CODE = '41370';

function findOtherSupplier(suppliers: DemoSupplier[]): DemoScene['otherSupplier'] {
  const [match] = suppliers.flatMap(({ account, units }) =>
    units.filter((unit) => unit.district === OSAN_DISTRICT_CODE).map((unit) => ({ account, unit })),
  );
  if (!match) throw new Error(`The demo fleet has no unit in district ${OSAN_DISTRICT_CODE}`);
  return match;
}

async function setContractDetails({ db }: AppContext, account: Account, details: object): Promise<void> {
  await db.updateTable('companies').set(details).where('id', '=', account.companyId).execute();
}

async function insertDemoData(context: AppContext): Promise<void> {
  const timeline = createTimeline(context);
  const signUpContext = timeline.getContextOnDay(SIGN_UP_DAY);
  const requester = await createAccount(signUpContext, TEST_LOGINS.requester);
  const approver = await createAccount(signUpContext, { ...TEST_LOGINS.approver, companyId: requester.companyId });
  const supplier = await createAccount(signUpContext, TEST_LOGINS.supplier);
  await setContractDetails(context, requester, {
    representativeName: '정세진',
    address: '서울특별시 송파구 법원로 114',
  });
  await setContractDetails(context, supplier, {
    bizRegNo: '2345678904',
    representativeName: supplier.displayName,
    address: '경기도 화성시 정남면 서봉로 880',
  });
  await createInvitation(context, requester, { email: 'dongwook@sejin.example', role: 'approver' });

  await createDemoJobs({
    steps: new DemoSteps(timeline, requester, approver),
    sites: await createDemoSites(timeline, requester),
    supplier,
    units: await createSupplierFleet(timeline, supplier),
    otherSupplier: findOtherSupplier(await createNationwideFleet(timeline)),
  });
  for (const job of scheduledJobs) await job.run(context);
}

/** Does nothing if the database already has an account. An interrupted load leaves it empty. */
export async function loadDemoData(context: AppContext): Promise<void> {
  if (await context.db.selectFrom('users').select('id').executeTakeFirst()) return;
  await runInTransaction(context.db, (transaction) => insertDemoData({ ...context, db: transaction }));
  await runQueuedJobs(context);
}
