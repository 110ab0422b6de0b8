import type { TFunction } from 'i18next';
import { getLanguage } from '@/i18n/i18n';
import type { Schema } from '@/services/apiTypes';
import type { Subject, SubjectKey } from '@/services/fleetService';
import type { QualDocType } from '@/services/qualDocService';
import { formatTonnage } from './numbers';

/** `경기02가4817` gives `경기02가 4817`. */
export function formatPlateNo(plateNo: string): string {
  return plateNo.replace(/(\D)(\d{4})$/, '$1 $2');
}

/** The kind and its tonnage, such as "Excavator 14 t". */
export function formatEquipment(kind: Schema<'EquipmentKind'>, tonnage: number, t: TFunction): string {
  return `${t(`common.kinds.${kind}`)} ${formatTonnage(tonnage, getLanguage())}`;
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
