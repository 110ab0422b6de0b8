import type { tasks as english } from '../en/tasks';
import type { Translation } from '../translation';

export const tasks: Translation<typeof english> = {
  title: '오늘 할 일',
  empty: '지금 처리할 일이 없어요',
  showMore: '{{count}}건 더 보기',
  showLess: '접기',
  titles: {
    answerOffer: '{{equipment}} 배차 제안 답하기',
    pickAnotherUnit: '{{equipment}} 다시 고르기',
    answerRevision: '계약 변경 제안 답하기',
    approveDocument: '{{document}} 결재하기',
    reviseDocument: '반려된 {{document}} 고치기',
    writeReports: '작업일보 쓰기',
    correctReports: '반려된 작업일보 고치기',
    confirmReports: '작업일보 확인하기',
    reviewWorkPhoto: '현장 사진 주민번호 확인하기',
    fileGuarantee: '보증기관에 계약서 내기',
    reviewQualDoc: '{{document}} 주민번호 가리기',
    renewQualDoc: '{{document}} 갱신하기',
  },
  pickReasons: {
    lapsed: '제안 만료',
    declined: '제안 거절됨',
    unavailable: '장비 배차 불가',
    cancelled: '배차 취소됨',
  },
  answerBy: '{{time}}까지',
  moreDates: '{{date}} 외 {{count}}일',
  dueToday: '오늘까지',
  daysLeft_other: '{{count}}일 남음',
  expired: '만료됨',
  alerts: {
    channelName: '배차 제안, 결재, 서류 만료',
    prompt: '배차 제안, 결재, 서류 만료를 알림으로 받아 보세요',
    enable: '알림 켜기',
    dismiss: '나중에',
    enabled: '알림을 켰어요',
    denied: '알림이 꺼져 있어요',
    deniedDetail: '휴대폰 설정에서 켤 수 있어요.',
  },
  errors: {},
};
