import { isConstraintViolation } from '../../db/database.js';
import { createFieldError } from '../../http/api-error.js';

/** Converts a violated uniqueness of `users.phone` or `users.email` to a field error; rethrows anything else. */
export function throwContactConflict(error: unknown, fields: { phone: string; email: string }): never {
  if (isConstraintViolation(error, 'users_phone_key')) {
    throw createFieldError(fields.phone, 'phoneTaken', 'Another account has this phone number.');
  }
  if (isConstraintViolation(error, 'users_email_key')) {
    throw createFieldError(fields.email, 'emailTaken', 'Another account has this e-mail address.');
  }
  throw error;
}
