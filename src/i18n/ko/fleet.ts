import type { fleet as english } from '../en/fleet';
import type { Translation } from '../translation';

export const fleet: Translation<typeof english> = {
  errors: {},
};
