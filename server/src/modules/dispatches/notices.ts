import type { DispatchNotice } from './mail.js';

const NOTICE_TEXTS = {
  dispatchCancelled: {
    ko: { subject: '배차가 취소되었습니다', body: '상대방이 아래 배차를 취소했습니다.' },
    en: { subject: 'A dispatch was cancelled', body: 'The other party cancelled this dispatch.' },
  },
  dispatchFinishedEarly: {
    ko: { subject: '배차가 조기 종료되었습니다', body: '상대방이 아래 배차를 오늘 날짜로 종료했습니다.' },
    en: { subject: 'A dispatch finished early', body: 'The other party finished this dispatch as of today.' },
  },
  revisionProposed: {
    ko: {
      subject: '계약 변경 제안이 도착했습니다',
      body: '장비로 앱에서 변경 전후의 조건을 확인하고 동의하거나 거절해 주세요.',
    },
    en: {
      subject: 'A contract change needs your agreement',
      body: 'Open Jangbiro to compare the terms before and after, then agree or decline.',
    },
  },
  revisionAgreed: {
    ko: { subject: '계약 변경이 확정되었습니다', body: '상대방이 변경에 동의해 관련 서류를 새로 발행했습니다.' },
    en: { subject: 'Your contract change was agreed', body: 'The affected documents have been reissued.' },
  },
  revisionDeclined: {
    ko: { subject: '계약 변경이 거절되었습니다', body: '기존 계약 조건이 그대로 적용됩니다.' },
    en: { subject: 'Your contract change was declined', body: 'The existing terms still apply.' },
  },
} satisfies Record<string, DispatchNotice['text']>;

export function createNotice(template: keyof typeof NOTICE_TEXTS, reason: string | null = null): DispatchNotice {
  return { template, text: NOTICE_TEXTS[template], reason };
}
