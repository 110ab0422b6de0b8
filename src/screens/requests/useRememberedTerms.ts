import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useRequestDraft } from '@/hooks/useRequests';
import type { DraftQuery } from '@/services/requestService';
import { buildFormValues, type RequestFormValues } from './requestFormValues';

const REMEMBERED_FIELDS = ['hours', 'paymentDays', 'transportFee', 'transportPayer', 'fuelPayer'] as const;

/** Applies the terms last used at the site in `query`, except to the fields that the user has edited. */
export function useRememberedTerms(form: UseFormReturn<RequestFormValues>, query: DraftQuery): void {
  const { data: draft } = useRequestDraft(query);
  useEffect(() => {
    if (!draft) return;
    const values = buildFormValues(draft);
    for (const name of REMEMBERED_FIELDS) {
      if (!form.getFieldState(name).isDirty) form.setValue(name, values[name]);
    }
  }, [draft, form]);
}
