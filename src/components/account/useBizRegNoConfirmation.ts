import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { hasWrongCheckDigit } from '@/utils/bizRegNo';
import { extractDigits, formatBizRegNo } from '@/utils/numbers';

/** Returns a function that resolves to false if the user chooses to correct a number whose check digit fails. */
export function useBizRegNoConfirmation(savedBizRegNo = ''): (bizRegNo: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const confirmedDigits = useRef(savedBizRegNo);

  return async (bizRegNo) => {
    const digits = extractDigits(bizRegNo);
    if (digits === confirmedDigits.current || !hasWrongCheckDigit(digits)) return true;
    const isConfirmed = await confirm({
      title: t('account.checkDigit.title'),
      message: t('account.checkDigit.message', { bizRegNo: formatBizRegNo(digits) }),
      confirmLabel: t('account.checkDigit.confirm'),
      cancelLabel: t('account.checkDigit.cancel'),
    });
    if (isConfirmed) confirmedDigits.current = digits;
    return isConfirmed;
  };
}
