import type { GeneratedDocType } from '../../db/generated/schema.js';
import type { TermsSnapshot, WorkDetails } from '../../domain/terms.js';
import { WORK_PLAN_VARIANTS } from '../../pdf/forms/hazards.js';

/** Lists the work details that `docType` needs before it can go to an approver. */
export function listRequiredDetails(docType: GeneratedDocType, snapshot: TermsSnapshot): (keyof WorkDetails)[] {
  if (docType === 'signalmanForm') return snapshot.hire.signalman ? ['signalmanName', 'signalMethods'] : [];
  if (docType !== 'workPlan') return [];
  const fields: (keyof WorkDetails)[] = ['workDescription', 'groundCondition', 'travelRoute', 'workMethod'];
  return WORK_PLAN_VARIANTS[snapshot.equipment.kind].requiresSupervisor ? [...fields, 'supervisorName'] : fields;
}

export function listMissingDetails(
  docType: GeneratedDocType,
  snapshot: TermsSnapshot,
  details: WorkDetails,
): (keyof WorkDetails)[] {
  return listRequiredDetails(docType, snapshot).filter((field) => !details[field]?.length);
}
