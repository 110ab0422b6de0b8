import { createOfferTask, JOB, QUAL_DOC, ROW_ID } from '@dev/jest/createTasks';
import { i18n } from '@/i18n/i18n';
import { describeTask } from '@/utils/taskDescription';
import { parseDeepLink } from './deepLinks';

const DISPATCH = { ...JOB, dispatchId: ROW_ID };
const REPORTS = { ...DISPATCH, dates: ['2027-06-07', '2027-06-08'] };
const DOCUMENT = { ...JOB, documentId: ROW_ID, docType: 'workPlan' };

test.each([
  ['answerOffer', 'OfferDetail', createOfferTask(), { offerId: ROW_ID }],
  ['pickAnotherUnit', 'RequestDetail', { ...JOB, requestId: ROW_ID, reason: 'lapsed' }, { requestId: ROW_ID }],
  ['answerRevision', 'DispatchDetail', DISPATCH, { dispatchId: ROW_ID, tab: 'overview' }],
  ['approveDocument', 'DocumentViewer', DOCUMENT, { documentId: ROW_ID }],
  ['reviseDocument', 'DocumentViewer', DOCUMENT, { documentId: ROW_ID }],
  ['writeReports', 'WorkReportForm', REPORTS, { dispatchId: ROW_ID, date: '2027-06-07' }],
  ['correctReports', 'WorkReportForm', REPORTS, { dispatchId: ROW_ID, date: '2027-06-07' }],
  ['confirmReports', 'DispatchDetail', REPORTS, { dispatchId: ROW_ID, tab: 'reports' }],
  [
    'fileGuarantee',
    'DispatchDetail',
    { ...DISPATCH, daysLeft: 3 },
    { dispatchId: ROW_ID, tab: 'overview', isGuaranteeFirst: true },
  ],
  ['renewQualDoc', 'OwnEquipment', { ...QUAL_DOC, daysLeft: 3 }, { equipmentId: ROW_ID }],
  ['reviewQualDoc', 'OwnOperator', { ...QUAL_DOC, subjectType: 'operator' }, { operatorId: ROW_ID }],
])('the link of a %s task opens %s', (type, name, task, params) => {
  expect(parseDeepLink(describeTask({ ...task, type }, i18n.t).url)).toEqual({ name, params });
});

test.each(['jangbiro://', 'jangbiro://offers/../account', `https://example.com/offers/${ROW_ID}`])(
  '%s opens nothing',
  (url) => {
    expect(parseDeepLink(url)).toBeUndefined();
  },
);
