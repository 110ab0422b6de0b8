import { useRef, useState } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { ApiError, hasErrorCode } from '@/services/apiError';
import { useErrorMessage } from './useErrorMessage';

export interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** For the inline error beside the submit button. */
  errorMessage: string | undefined;
  /** Restores the form's default values and clears every error. */
  resetForm: () => void;
}

function isPathOf<Values extends FieldValues>(values: Values, path: string): path is Path<Values> {
  return get(values, path) !== undefined;
}

/**
 * Submits a form at most once at a time. If `onSubmit` rejects, the server's field errors appear beside their fields,
 * any other failure becomes `errorMessage`, and the typed values stay.
 */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
): FormSubmission {
  const getErrorMessage = useErrorMessage();
  // A ref, because a second press can arrive before the next render.
  const isLocked = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    if (hasErrorCode(error, 'cancelled')) return;
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
    let message = getErrorMessage(fieldErrors.length > 0 ? 'validationFailed' : error);
    let shouldFocus = true;
    for (const { field, code, limit } of fieldErrors) {
      if (isPathOf(form.getValues(), field)) {
        form.setError(field, { type: 'server', message: getErrorMessage(code, limit) }, { shouldFocus });
        shouldFocus = false;
      } else {
        message = getErrorMessage(code, limit);
      }
    }
    setErrorMessage(message);
  }

  async function submitOnce(): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSubmitting(true);
    setErrorMessage(undefined);
    // A server error on a value that has no input of its own would otherwise block every later submission.
    form.clearErrors();
    try {
      await form.handleSubmit(onSubmit, () => setErrorMessage(getErrorMessage('validationFailed')))();
    } catch (error) {
      showError(error);
    } finally {
      isLocked.current = false;
      setIsSubmitting(false);
    }
  }

  function resetForm(): void {
    form.reset();
    setErrorMessage(undefined);
  }

  return { submit: () => void submitOnce(), isSubmitting, errorMessage, resetForm };
}
