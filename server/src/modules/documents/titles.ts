import type { GeneratedDocType, Language } from '../../db/generated/schema.js';

export const DOCUMENT_TITLES: Record<GeneratedDocType, Record<Language, string>> = {
  rentalContract: { ko: '임대차계약서', en: 'Rental contract' },
  workPlan: { ko: '작업계획서', en: 'Work plan' },
  workReport: { ko: '작업일보', en: 'Work report' },
  realNameCard: { ko: '장비 실명제 카드', en: 'Real-name card' },
  signalmanForm: { ko: '신호수 지정서', en: 'Signalman form' },
};
