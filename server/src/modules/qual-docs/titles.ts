import type { Language } from '../../db/generated/schema.js';
import type { QualDocType } from '../../domain/equipment.js';

export const QUAL_DOC_TITLES: Record<QualDocType, Record<Language, string>> = {
  registration: { ko: '등록증', en: 'Registration' },
  inspection: { ko: '검사증', en: 'Inspection' },
  insurance: { ko: '보험증권', en: 'Insurance' },
  license: { ko: '면허증', en: 'License' },
  safetyTraining: { ko: '안전교육 이수증', en: 'Safety training' },
  idCard: { ko: '신분증', en: 'ID card' },
};
