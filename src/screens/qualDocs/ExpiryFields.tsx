import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '@/components/form/CheckboxField';
import { DateField } from '@/components/form/DateField';
import { useServerToday } from '@/hooks/useServerTime';
import type { Subject } from '@/services/fleetService';
import type { QualDocType } from '@/services/qualDocService';

export interface ExpiryValues {
  expiresOn: string;
  isRegistrationAndInspection: boolean;
}

interface ExpiryFieldsProps {
  control: Control<ExpiryValues>;
  subject: Subject;
  docType: QualDocType;
  suggestedDate: string | null;
}

export function ExpiryFields({ control, subject, docType, suggestedDate }: ExpiryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useServerToday();
  const { expiresOn, isRegistrationAndInspection } = useWatch({ control });
  const datedDocType = isRegistrationAndInspection ? 'inspection' : docType;
  const isDateRequired = subject.requiredDocuments.some(
    (required) => required.docType === datedDocType && required.isExpiryDateRequired,
  );

  function getDateHint(): string | undefined {
    if (!expiresOn) return undefined;
    if (expiresOn < today) return t('fleet.document.pastDate');
    return expiresOn === suggestedDate ? t('fleet.document.suggestedDate') : undefined;
  }

  return (
    <>
      <DateField
        control={control}
        name="expiresOn"
        label={t(datedDocType === 'inspection' ? 'fleet.document.inspectionExpiresOn' : 'fleet.document.expiresOn')}
        placeholder={isDateRequired ? undefined : t('common.noExpiry')}
        hint={getDateHint()}
        required={isDateRequired}
        optional={!isDateRequired}
      />
      {(docType === 'registration' || docType === 'inspection') && (
        <CheckboxField
          control={control}
          name="isRegistrationAndInspection"
          label={t(docType === 'registration' ? 'fleet.document.alsoInspection' : 'fleet.document.alsoRegistration')}
          description={t('fleet.document.bothHint')}
        />
      )}
    </>
  );
}
