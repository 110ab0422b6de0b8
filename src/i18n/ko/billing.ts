import type { billing as english } from '../en/billing';
import type { Translation } from '../translation';

export const billing: Translation<typeof english> = {
  errors: {},
};
