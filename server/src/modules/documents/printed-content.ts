import type { TermsSnapshot, WorkDetails } from '../../domain/terms.js';

/** The documents that a dispatch has one of. Work reports are issued per day instead. */
export const JOB_DOC_TYPES = ['rentalContract', 'workPlan', 'realNameCard', 'signalmanForm'] as const;
type JobDocType = (typeof JOB_DOC_TYPES)[number];

const NO_SIGNALMAN = { signalmanName: null, signalmanCompany: null, signalmanPhone: null, signalMethods: [] };

export const EMPTY_WORK_DETAILS: WorkDetails = {
  workDescription: null,
  groundCondition: null,
  travelRoute: null,
  workMethod: null,
  supervisorName: null,
  ...NO_SIGNALMAN,
};

/** Leaves out a signalman who is only remembered from another dispatch. */
export function getPrintedWorkDetails({ hire }: TermsSnapshot, workDetails: WorkDetails): WorkDetails {
  return hire.signalman ? workDetails : { ...workDetails, ...NO_SIGNALMAN };
}

/** Lists the values that a document prints, so that a change reissues only the documents that it affects. */
export function listPrintedValues(docType: JobDocType, snapshot: TermsSnapshot, details: WorkDetails): unknown[] {
  const { lessor, lessee, site, equipment, operator, hire } = snapshot;
  const { signalmanName, signalmanPhone, signalmanCompany, signalMethods } = details;
  const machine = [equipment.kind, equipment.tonnage, equipment.plateNo];
  const commonValues = [
    site.name,
    site.managerName,
    machine,
    hire.startDate,
    hire.endDate,
    signalmanName,
    signalmanPhone,
  ];
  switch (docType) {
    case 'rentalContract':
      return [snapshot];
    case 'workPlan':
      return [commonValues, site, equipment, operator, lessor.companyName, lessee.companyName, hire.hours, details];
    case 'realNameCard':
      return [commonValues, site.managerPhone, equipment, operator, lessor.companyName];
    case 'signalmanForm':
      return [commonValues, site.address, lessee.companyName, signalmanCompany, signalMethods];
  }
}
