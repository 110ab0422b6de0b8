import { z } from 'zod';
import { ApiError, errorCodeSchema, type FieldError } from './api-error.js';

function convertIssue(issue: z.core.$ZodIssue): FieldError {
  const field = issue.path.join('.');
  if (issue.input === undefined || issue.input === null || issue.input === '') return { field, code: 'required' };

  // A schema selects its own error code by using that code as the issue's message.
  const declaredCode = errorCodeSchema.safeParse(issue.message);
  if (declaredCode.success) return { field, code: declaredCode.data };

  if (issue.code === 'too_small') {
    if (issue.origin === 'array') return { field, code: 'required' };
    return { field, code: issue.origin === 'string' ? 'tooShort' : 'tooSmall', limit: Number(issue.minimum) };
  }
  if (issue.code === 'too_big') {
    return { field, code: issue.origin === 'string' ? 'tooLong' : 'tooLarge', limit: Number(issue.maximum) };
  }
  return { field, code: 'invalid' };
}

/** Throws a `validationFailed` error that lists each invalid field of `input`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw new ApiError('validationFailed', z.prettifyError(result.error), {
    errors: result.error.issues.map(convertIssue),
  });
}
