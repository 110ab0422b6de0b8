import type { sites as english } from '../en/sites';
import type { Translation } from '../translation';

export const sites: Translation<typeof english> = {
  errors: {},
};
