import type { Schema } from '@/services/apiTypes';
import type { Subject, SubjectKey } from '@/services/fleetService';
import type { QualDocType } from '@/services/qualDocService';

/** `경기02가4817` gives `경기02가 4817`. */
export function formatPlateNo(plateNo: string): string {
  return plateNo.replace(/(\D)(\d{4})$/, '$1 $2');
}

export function getSubjectKey(subject: Subject): SubjectKey {
  return { subjectType: 'plateNo' in subject ? 'equipment' : 'operator', subjectId: subject.id };
}

export function getSubjectName(subject: Subject): string {
  return 'plateNo' in subject ? formatPlateNo(subject.plateNo) : subject.name;
}

export function findDocument(subject: Subject, docType: QualDocType): Schema<'QualDoc'> | undefined {
  return subject.requiredDocuments.find((required) => required.docType === docType)?.document ?? undefined;
}
