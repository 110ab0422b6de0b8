import type { dispatches as english } from '../en/dispatches';
import type { Translation } from '../translation';

export const dispatches: Translation<typeof english> = {
  errors: {},
};
