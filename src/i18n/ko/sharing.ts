import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
  fileCount_other: '{{count}}건',
  downloadAll: '모두 받기',
  showMore: '더 보기',
  bundleTitle: '배차 서류',
  groups: { equipment: '장비 서류', operator: '조종사 서류', formerOperator: '이전 조종사 서류', job: '현장 서류' },
  channels: { kakao: '카카오톡', email: '이메일', other: '다른 앱' },

  viewer: { loading: '서류를 여는 중', page: '{{pageCount}}쪽 중 {{pageNumber}}쪽' },

  qualDocs: {
    title: '자격 서류',
    equipment: '장비',
    operator: '조종사',
    formerOperator: '이전 조종사',
    download: '{{title}} 내려받기',
    cancelled: '배차가 취소되어 자격 서류를 볼 수 없어요.',
    expired: '작업이 끝난 지 3년이 지나 자격 서류를 볼 수 없어요.',
    withheld: '아직 받을 수 없는 서류: {{names}}',
    withheldDetail: '장비 업체가 내 장비에서 주민번호를 가리면 받을 수 있어요.',
  },

  sheet: {
    title: '서류 공유',
    channel: '보내는 방법',
    recipient: '받는 사람 이메일',
    hints: {
      kakao: '이어서 열리는 목록에서 카카오톡을 골라 주세요. 주민번호는 가려서 보내요.',
      email: '링크로 보내요. 주민번호는 가려져 있어요.',
    },
    submit: { kakao_other: '서류 {{count}}건 PDF로 보내기', email_other: '서류 {{count}}건 링크 보내기' },
    chooseDocuments: '보낼 서류를 골라 주세요',
    queued: '이메일을 곧 보내요',
    shared: '공유 기록에 남겼어요',
    confirmTitle: '카카오톡으로 보내셨나요?',
    confirmMessage: '휴대폰이 전송 결과를 알려 주지 않아요. 보내셨다면 공유 기록에 남길게요.',
    confirmSent: '네, 보냈어요',
    confirmNotSent: '아니요',
  },

  log: {
    title: '공유 기록',
    empty: '아직 공유한 서류가 없어요. 공유를 눌러 카카오톡이나 이메일로 보낼 수 있어요.',
    cancelled: '취소된 배차의 서류는 공유할 수 없어요.',
    statuses: {
      queued: '발송 대기',
      sent: '발송 완료',
      failed: '발송 실패',
      expired: '링크 만료',
      revoked: '링크 회수됨',
    },
    hints: {
      queued: '자동으로 발송돼요.',
      sent: '{{time}}까지 열람',
      failed: '주소를 확인하고 다시 보내 주세요.',
    },
    revoke: '회수',
    revokeLabel: '{{recipient}}에 보낸 링크 회수',
    revokeTitle: '링크를 회수할까요?',
    revokeMessage: '{{recipient}}에서 더는 링크를 열 수 없어요. 이미 내려받은 파일은 회수되지 않아요.',
    revokeConfirm: '링크 회수',
    revoked: '링크를 회수했어요',
  },

  downloads: {
    title: '내 서류를 받은 사람',
    empty: '아직 자격 서류를 내려받은 사람이 없어요.',
    throughLink: '{{userName}} 님이 보낸 링크',
  },

  errors: {
    fileNeedsReview: '올린 사람이 주민번호를 가린 뒤에 열 수 있어요.',
    qualDocAccessEnded: '이 배차의 자격 서류는 더 이상 받을 수 없어요.',
    documentNotRendered: '아직 만들고 있는 서류가 있어요. 잠시 후 다시 시도해 주세요.',
  },
};
