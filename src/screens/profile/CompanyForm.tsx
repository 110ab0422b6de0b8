import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BizRegNoField } from '@/components/account/BizRegNoField';
import { useBizRegNoConfirmation } from '@/components/account/useBizRegNoConfirmation';
import { TextField } from '@/components/form/TextField';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useUpdateCompany } from '@/hooks/useCompany';
import type { Account } from '@/stores/useSessionStore';
import { formatBizRegNo, formatPhoneNumber } from '@/utils/numbers';
import { SettingsForm } from './SettingsForm';

export function CompanyForm({ company }: { company: Account['company'] }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      name: company.name,
      bizRegNo: formatBizRegNo(company.bizRegNo),
      representativeName: company.representativeName ?? '',
      address: company.address ?? '',
      phone: formatPhoneNumber(company.phone ?? ''),
    },
  });
  const { control } = form;
  const confirmBizRegNo = useBizRegNoConfirmation(company.bizRegNo);
  const { mutateAsync: updateCompany } = useUpdateCompany();
  return (
    <SettingsForm
      form={form}
      title={t('account.company.title')}
      message={t('account.company.message')}
      confirmValues={({ bizRegNo }) => confirmBizRegNo(bizRegNo)}
      onSave={updateCompany}
    >
      <TextField
        control={control}
        name="name"
        label={t('account.fields.companyName')}
        maxLength={MAX_LENGTHS.updateCompany.name}
        required
      />
      <BizRegNoField control={control} name="bizRegNo" />
      <TextField
        control={control}
        name="representativeName"
        label={t('account.fields.representativeName')}
        maxLength={MAX_LENGTHS.updateCompany.representativeName}
        optional
        autoComplete="name"
      />
      <TextField
        control={control}
        name="address"
        label={t('account.fields.address')}
        maxLength={MAX_LENGTHS.updateCompany.address}
        optional
        autoComplete="street-address"
      />
      <TextField control={control} name="phone" label={t('account.fields.companyPhone')} optional type="phone" />
    </SettingsForm>
  );
}
