import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/common/Divider';
import { IconText } from '@/components/common/IconText';
import { NoticeRow } from '@/components/common/NoticeRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { CheckboxField } from '@/components/form/CheckboxField';
import { FormBody } from '@/components/form/FormScreen';
import { KindSelector } from '@/components/form/KindSelector';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { SwitchRow } from '@/components/form/SwitchRow';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSaveOperator } from '@/hooks/useFleet';
import type { OperatorInput, OwnOperator } from '@/services/fleetService';
import { formatPhoneNumber } from '@/utils/numbers';
import { useSubjectSubmission } from './useSubjectSubmission';

interface OperatorFormProps {
  /** Absent for a new operator. */
  operator?: OwnOperator;
  onSaved: (operatorId: string) => void;
}

export function OperatorForm({ operator, onSaved }: OperatorFormProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isSelf, setIsSelf] = useState(false);
  const form = useForm<OperatorInput>({
    defaultValues: {
      name: operator?.name ?? '',
      phone: formatPhoneNumber(operator?.phone ?? ''),
      licenseKinds: operator?.licenseKinds ?? [],
      hasConsent: false,
    },
  });
  const { control } = form;
  const [name, licenseKinds] = useWatch({ control, name: ['name', 'licenseKinds'] });
  const isNameLocked = operator !== undefined && !operator.allowedActions.includes('changeName');
  const isNewPerson = name.trim() !== operator?.name;
  const { mutateAsync: saveOperator } = useSaveOperator(operator?.id);

  const submission = useSubjectSubmission(form, {
    subject: operator,
    changesIdentity: () => isNewPerson,
    saveSubject: saveOperator,
    onSaved,
  });

  function toggleSelf(isChecked: boolean): void {
    const options = { shouldDirty: true, shouldValidate: isChecked };
    setIsSelf(isChecked);
    form.setValue('name', isChecked ? user.displayName : '', options);
    form.setValue('phone', isChecked ? formatPhoneNumber(user.phone ?? '') : '', options);
    // The checkbox now states another person's consent.
    form.setValue('hasConsent', false);
  }

  return (
    <FormBody footer={<SubmitFooter label={t('common.save')} submission={submission} />}>
      {!operator && (
        <SwitchRow icon={UserRound} label={t('fleet.operator.isSelf')} checked={isSelf} onChange={toggleSelf} />
      )}
      {isNameLocked && <NoticeRow tone="neutral" icon={Lock} text={t('fleet.operator.nameLocked')} />}
      <TextField
        control={control}
        name="name"
        label={t('fleet.operator.name')}
        maxLength={MAX_LENGTHS.createOperator.name}
        autoCorrect={false}
        readOnly={isNameLocked}
        required
      />
      <TextField
        control={control}
        name="phone"
        type="phone"
        label={t('fleet.operator.phone')}
        hint={t('fleet.operator.phoneHint')}
        optional
      />
      <SectionHeader title={t('fleet.operator.licenseKinds')} />
      <KindSelector control={control} name="licenseKinds" label={t('fleet.operator.licenseKinds')} multiple required />
      {licenseKinds.map((kind) => (
        <IconText key={kind} icon={Award} variant="note" text={t(`common.licenses.${kind}`)} />
      ))}
      {isNewPerson && (
        <>
          <Divider />
          <CheckboxField
            control={control}
            name="hasConsent"
            label={t(isSelf ? 'fleet.operator.ownConsent' : 'fleet.operator.consent')}
            description={t('fleet.operator.consentHint')}
            required
          />
        </>
      )}
    </FormBody>
  );
}
