import type { Language } from '../../db/generated/schema.js';
import type { QualDocType } from '../../domain/equipment.js';
import { formatDate } from '../../domain/korean-format.js';
import type { MailContent } from '../../mail/layout.js';
import { QUAL_DOC_TITLES } from './titles.js';

export interface ExpiryNotice {
  docType: QualDocType;
  expiresOn: string;
  hasExpired: boolean;
  /** The unit's plate or the operator's name. */
  subjectName: string;
  siteName: string;
}

export function createExpiryMail(notice: ExpiryNotice, language: Language): MailContent {
  const { expiresOn, hasExpired, subjectName, siteName } = notice;
  const documentName = QUAL_DOC_TITLES[notice.docType][language];
  if (language === 'en') {
    return {
      subject: `${documentName} for ${subjectName} ${hasExpired ? 'has expired' : 'expires during the job'}`,
      paragraphs: [
        `The document's last valid day is ${expiresOn}, before the job at ${siteName} ends.`,
        'The dispatch is not cancelled. When the supplier uploads the renewal in My equipment, the site gets it too.',
      ],
    };
  }
  return {
    subject: `${subjectName} ${documentName} ${hasExpired ? '유효기간이 지났습니다' : '유효기간이 작업 중에 끝납니다'}`,
    paragraphs: [
      `서류 유효기간은 ${formatDate(expiresOn)}까지로, ${siteName} 작업 종료일보다 앞섭니다.`,
      '배차는 취소되지 않습니다. 장비 업체가 내 장비에서 갱신 서류를 올리면 현장에도 함께 전달됩니다.',
    ],
  };
}
