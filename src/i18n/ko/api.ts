import type { api as english } from '../en/api';
import type { Translation } from '../translation';

export const api: Translation<typeof english> = {
  errors: {
    offline: '인터넷 연결이 필요해요',
    timeout: '응답이 너무 늦어요. 다시 시도해 주세요.',
    unknown: '문제가 생겼어요. 잠시 후 다시 시도해 주세요.',
    required: '필수 입력 항목이에요.',
  },
};
