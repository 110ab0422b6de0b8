import type { api as english } from '../en/api';
import type { Translation } from '../translation';

export const api: Translation<typeof english> = {
  errors: {
    offline: '인터넷 연결이 필요해요',
    timeout: '응답이 너무 늦어요. 다시 시도해 주세요.',
    cancelled: '취소했어요.',
    unknown: '문제가 생겼어요.\n잠시 후 다시 시도해 주세요.',

    malformedRequest: '보낸 내용을 읽지 못했어요. 입력한 내용을 확인해 주세요.',
    unauthenticated: '다시 로그인해 주세요.',
    forbidden: '이 계정에는 권한이 없어요.',
    notFound: '삭제되었거나 더 이상 볼 수 없는 항목이에요.',
    invalidTransition: '상태가 바뀌어서 더 이상 처리할 수 없어요.',
    staleVersion: '방금 내용이 바뀌었어요. 최신 내용을 확인해 주세요.',
    idempotencyKeyReused: '이미 보낸 내용이에요. 확인한 뒤 다시 보내 주세요.',
    validationFailed: '표시된 항목을 확인해 주세요.',
    mailLimitReached: '오늘 보낼 수 있는 메일을 모두 보냈어요. 내일 다시 시도해 주세요.',
    tooManyRequests: '짧은 시간에 너무 많이 보냈어요. 15분 뒤에 다시 시도해 주세요.',
    internalError: '서버에 문제가 생겼어요.\n잠시 후 다시 시도해 주세요.',
    serviceUnavailable: '지금은 서비스를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',

    required: '필수 입력 항목이에요.',
    invalid: '입력한 내용을 확인해 주세요.',
    tooShort: '너무 짧아요.',
    tooShort_limit: '{{limit}}자 이상 입력해 주세요.',
    tooLong: '너무 길어요.',
    tooLong_limit: '{{limit}}자 이내로 줄여 주세요.',
    tooSmall: '값이 너무 작아요.',
    tooSmall_limit: '{{limit, number}} 이상으로 입력해 주세요.',
    tooLarge: '값이 너무 커요.',
    tooLarge_limit: '{{limit, number}} 이하로 입력해 주세요.',
    invalidPhone: '010-1234-5678처럼 전화번호를 입력해 주세요.',
    invalidEmail: 'name@company.com처럼 이메일 주소를 입력해 주세요.',
    invalidBizRegNo: '사업자등록번호 10자리를 입력해 주세요.',
    invalidCapacity: '규격을 고르거나 톤 수를 입력해 주세요.',
    outsideKorea: '국내 위치를 선택해 주세요.',
    endBeforeStart: '종료일은 시작일보다 빠를 수 없어요.',
    dateInPast: '오늘이나 그 이후 날짜를 선택해 주세요.',
    dateInFuture: '오늘이나 그 이전 날짜를 선택해 주세요.',
  },
};
