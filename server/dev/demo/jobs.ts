import type { WorkDetails } from '../../src/domain/terms.js';
import { addUnavailableDates } from '../../src/modules/availability/unavailable-dates.js';
import { cancelDispatch } from '../../src/modules/dispatches/end-dispatch.js';
import { proposeRevision } from '../../src/modules/dispatches/propose-revision.js';
import { updateWorkDetails } from '../../src/modules/dispatches/update-work-details.js';
import { rejectDocument } from '../../src/modules/documents/decide-approval.js';
import { setGuaranteeFiled } from '../../src/modules/guarantees/guarantee.js';
import { declineOffer } from '../../src/modules/offers/close-offer.js';
import { createBundle } from '../../src/modules/sharing/create-bundle.js';
import { getDispatchFiles } from '../../src/modules/sharing/get-dispatch-files.js';
import { shareDocuments } from '../../src/modules/sharing/share-documents.js';
import { listUnpaidStatements } from '../../src/modules/statements/list-unpaid-statements.js';
import { markStatementPaid } from '../../src/modules/statements/record-payment.js';
import { returnWorkReport } from '../../src/modules/work-reports/review-reports.js';
import type { Account } from '../factories/accounts.js';
import { createFile } from '../factories/files.js';
import type { DemoSupplier } from './nationwide-fleet.js';
import { drawWorkPhoto } from './sample-images.js';
import type { DemoSites } from './sites.js';
import type { DemoDispatch, DemoSteps } from './steps.js';
import type { SupplierUnits } from './supplier-fleet.js';

export interface DemoScene {
  steps: DemoSteps;
  sites: DemoSites;
  supplier: Account;
  units: SupplierUnits;
  /** Another supplier near the Dongtan site. */
  otherSupplier: { account: Account; unit: DemoSupplier['units'][number] };
}

const WORK_DETAILS: WorkDetails = {
  workDescription: 'B블록 우수관로 터파기 및 되메우기',
  groundCondition: '평탄한 성토 지반, 다짐 완료',
  travelRoute: '2번 게이트 → 가설도로 → B블록',
  workMethod: '굴착 깊이 1.8 m, 굴착토는 덤프트럭에 바로 상차',
  supervisorName: '김민준',
  signalmanName: '오세훈',
  signalmanCompany: '세진건설(주)',
  signalmanPhone: '01055500815',
  signalMethods: ['hand', 'radio'],
};

async function createPaidJob({ steps, sites, supplier, units }: DemoScene): Promise<void> {
  const dispatch = await steps.createDispatch(-78, supplier, {
    site: sites.dongtan,
    unit: units.excavator,
    days: [-76, -75],
  });
  await steps.approveDocument(-78, dispatch, 'rentalContract');
  await steps.confirmReports(-76, dispatch, [{ description: '진입로 정지 작업' }, { description: '가설 배수로 굴착' }]);
  const context = steps.timeline.getContextOnDay(-50);
  const { items } = await listUnpaidStatements(context, supplier, { side: 'supplier', limit: 10 });
  for (const { siteId, supplierId, month, totals } of items) {
    await markStatementPaid(context, supplier, { siteId, supplierId, month }, totals.total);
  }
}

async function createOverdueJob({ steps, sites, supplier, units }: DemoScene): Promise<void> {
  const dispatch = await steps.createDispatch(-42, supplier, {
    site: sites.pangyo,
    unit: units.crane,
    days: [-40, -39],
  });
  await setGuaranteeFiled(steps.timeline.getContextOnDay(-38), supplier, dispatch.id, true);
  await steps.confirmReports(-40, dispatch, [
    { description: '철골 기둥 양중', overtime: 2 },
    { description: '데크플레이트 양중' },
  ]);
}

async function addPaperwork({ steps }: DemoScene, dispatch: DemoDispatch): Promise<void> {
  const { timeline, requester, approver } = steps;
  const context = timeline.getContextOnDay(-8, '11:00');
  await updateWorkDetails(context, requester, dispatch.id, WORK_DETAILS);
  await steps.approveDocument(-7, dispatch, 'rentalContract');
  await steps.approveDocument(-7, dispatch, 'realNameCard');

  const workPlanId = await steps.requestApproval(context, dispatch, 'workPlan');
  const rejection = { version: 2, reason: '지하 매설물 확인 절차를 작업 방법에 넣어 주세요.' };
  await rejectDocument(timeline.getContextOnDay(-7), approver, workPlanId, rejection);

  const { qualDocs } = await getDispatchFiles(context, requester, dispatch.id);
  const docIds = qualDocs.map(({ id }) => id);
  await createBundle(context, requester, { dispatchId: dispatch.id, docIds });
  const share = { docIds, channel: 'email', recipient: 'safety@sejin.example' } as const;
  await shareDocuments(timeline.getContextOnDay(-2), requester, dispatch.id, share);
}

async function createRunningJob(scene: DemoScene): Promise<void> {
  const { steps, sites, supplier, units } = scene;
  const { timeline, requester } = steps;
  const dispatch = await steps.createDispatch(-8, supplier, {
    site: sites.dongtan,
    unit: units.excavator,
    days: [-6, 4],
    terms: { signalman: true, transportFee: 200_000, notes: '2번 게이트로 진입해 주세요. 좁은 버킷이 필요합니다.' },
  });
  await addPaperwork(scene, dispatch);

  await steps.confirmReports(-6, dispatch, [
    { description: 'B블록 표토 제거', overtime: 1 },
    { description: '우천으로 작업 중지', dayType: 'notWorked', hours: 0 },
    { description: '오전 배수 후 오후 터파기', dayType: 'half', hours: 4 },
  ]);
  const returnedReport = await steps.submitReport(-3, dispatch, { description: '우수관로 터파기 35 m', overtime: 3 });
  const reason = '연장은 19시까지 2시간이었습니다. 확인해 주세요.';
  await returnWorkReport(timeline.getContextOnDay(-2), requester, returnedReport.id, { version: 1, reason });
  await steps.submitReport(-2, dispatch, { description: '관 부설 보조 및 되메우기' });
  const photo = { purpose: 'workPhoto', maskStatus: 'notApplicable', content: await drawWorkPhoto() } as const;
  const photoKey = await createFile(timeline.getContextOnDay(-1), supplier, photo);
  await steps.submitReport(-1, dispatch, {
    description: 'B블록 배수로 42 m 굴착, 덤프 11대 상차',
    overtime: 1.5,
    photoKey,
  });

  const extension = { endDate: timeline.getDate(6), reason: '우천으로 밀린 이틀을 연장하고 싶습니다.' };
  await proposeRevision(timeline.getContextHoursAgo(2), requester, dispatch.id, extension);
}

async function createScheduledJob({ steps, sites, supplier, units }: DemoScene): Promise<void> {
  const { timeline, requester } = steps;
  const dispatch = await steps.createDispatch(-1, supplier, { site: sites.pangyo, unit: units.crane, days: [3, 7] });
  await updateWorkDetails(timeline.getContextOnDay(-1, '10:00'), requester, dispatch.id, {
    ...WORK_DETAILS,
    workDescription: 'C동 5~8층 철골 보 양중',
    travelRoute: '정문 → C동 남측 양중장',
    workMethod: '아웃트리거 최대 확장, 2줄 걸이',
  });
  await steps.requestApproval(timeline.getContextOnDay(-1, '15:10'), dispatch, 'signalmanForm');
  await steps.requestApproval(timeline.getContextHoursAgo(1.5), dispatch, 'workPlan');
  await steps.requestApproval(timeline.getContextHoursAgo(0.5), dispatch, 'rentalContract');
}

async function createCancelledJob({ steps, sites, supplier, units }: DemoScene): Promise<void> {
  const dispatch = await steps.createDispatch(-20, supplier, {
    site: sites.suwon,
    unit: units.smallExcavator,
    days: [-16, -15],
  });
  await cancelDispatch(steps.timeline.getContextOnDay(-18), steps.requester, dispatch.id, '공정이 미뤄졌습니다.');
}

async function createOtherSupplierJob({ steps, sites, otherSupplier: { account, unit } }: DemoScene): Promise<void> {
  const dispatch = await steps.createDispatch(-5, account, { site: sites.dongtan, unit, days: [-3, -2] });
  await steps.confirmReports(-3, dispatch, [{ description: 'A블록 자재 하역' }, { description: 'A블록 자재 정리' }]);
}

async function createUnmatchedRequests({ steps, sites, supplier, units, otherSupplier }: DemoScene): Promise<void> {
  const { timeline } = steps;
  const expiringContext = timeline.getContextOnDay(-12);
  const declinedOfferId = await steps.sendOffer(expiringContext, {
    site: sites.suwon,
    unit: units.aerial,
    days: [-10, -10],
  });
  await declineOffer(expiringContext, supplier, declinedOfferId);

  await steps.createRequest(timeline.getContextHoursAgo(26), {
    site: sites.yangyang,
    unit: units.crane,
    days: [13, 14],
  });
  await steps.sendOffer(timeline.getContextHoursAgo(14), {
    site: sites.dongtan,
    unit: otherSupplier.unit,
    days: [14, 18],
  });
  await steps.sendOffer(timeline.getContextHoursAgo(10.5), { site: sites.suwon, unit: units.aerial, days: [2, 3] });
  await steps.sendOffer(timeline.getContextHoursAgo(0.1), {
    site: sites.dongtan,
    unit: units.smallExcavator,
    days: [8, 12],
    terms: { signalman: true },
  });
}

async function addMaintenanceDates({ steps: { timeline }, supplier, units }: DemoScene): Promise<void> {
  const dates = { startDate: timeline.getDate(9), endDate: timeline.getDate(11) };
  await addUnavailableDates(timeline.getContextOnDay(-1), supplier, {
    subjectType: 'equipment',
    subjectId: units.excavator.id,
    ...dates,
  });
}

/** Gives the test logins work in every status. */
export async function createDemoJobs(scene: DemoScene): Promise<void> {
  await createPaidJob(scene);
  await createOverdueJob(scene);
  await createCancelledJob(scene);
  await createOtherSupplierJob(scene);
  await createRunningJob(scene);
  await createScheduledJob(scene);
  await createUnmatchedRequests(scene);
  await addMaintenanceDates(scene);
}
