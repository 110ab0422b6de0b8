import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { InlineError } from '@/components/common/InlineError';
import { NoticeRow } from '@/components/common/NoticeRow';
import { CapacityField } from '@/components/form/CapacityField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormBody } from '@/components/form/FormScreen';
import { KindSelector } from '@/components/form/KindSelector';
import { TextField } from '@/components/form/TextField';
import { TimeRangeField } from '@/components/form/TimeRangeField';
import { SwitchField } from '@/components/form/SwitchField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { HireDateFields } from '@/components/offers/HireDateFields';
import { TermsSection } from '@/components/offers/TermsSection';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCreateRequest } from '@/hooks/useRequests';
import type { DraftQuery, RequestDraft } from '@/services/requestService';
import { countDays } from '@/utils/dates';
import { parseWon } from '@/utils/numbers';
import { PreferredUnitNotice } from './PreferredUnitNotice';
import { buildFormValues, type RequestFormValues } from './requestFormValues';
import { SiteField } from './SiteField';
import { useRememberedTerms } from './useRememberedTerms';

interface RequestFormProps {
  draft: RequestDraft;
  draftParameters: DraftQuery;
  onCreated: (requestId: string) => void;
}

export function RequestForm({ draft, draftParameters, onCreated }: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatWon } = useFormatters();
  const isOnline = useIsOnline();
  const form = useForm<RequestFormValues>({ defaultValues: buildFormValues(draft) });
  const { control } = form;
  const [siteId, kind, startDate, endDate, offeredRate] = useWatch({
    control,
    name: ['siteId', 'kind', 'startDate', 'endDate', 'offeredRate'],
  });
  const [pickedSiteId, setPickedSiteId] = useState<string>();
  useRememberedTerms(form, { ...draftParameters, siteId: pickedSiteId });
  const preferredUnit = kind === draft.kind ? draft.preferredUnit : null;
  const dayCount = countDays(startDate, endDate);

  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const { mutateAsync: createRequest } = useCreateRequest();
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    const request = await createRequest({
      ...values,
      capacity: values.capacity ?? '',
      preferredEquipmentId: preferredUnit?.id,
    });
    leaveScreen(() => onCreated(request.id));
  });

  function resetKindDefaults(): void {
    form.setValue('capacity', null);
    if (!form.getFieldState('signalman').isDirty) form.setValue('signalman', form.getValues('kind') === 'crane');
  }

  const footer = (
    <ActionFooter
      summary={{
        label: t('requests.form.total', { count: dayCount }),
        value: formatWon(dayCount * (parseWon(offeredRate) ?? 0)),
      }}
      hint={isOnline ? undefined : { icon: WifiOff, text: t('common.needsConnection') }}
      primary={{
        label: t('requests.form.submit'),
        icon: Search,
        onPress: submit,
        loading: isSubmitting,
        disabled: !isOnline,
      }}
    >
      <InlineError message={isOnline ? errorMessage : undefined} />
    </ActionFooter>
  );

  return (
    <FormProvider {...form}>
      <FormBody footer={footer}>
        {draft.isPreferredUnitUnlisted && (
          <NoticeRow
            tone="warning"
            icon={TriangleAlert}
            text={t('requests.form.unitUnlistedTitle')}
            detail={t('requests.form.unitUnlistedHint')}
          />
        )}
        {preferredUnit && <PreferredUnitNotice unit={preferredUnit} query={{ siteId, startDate, endDate }} />}
        <SiteField onSelect={setPickedSiteId} />
        <KindSelector control={control} name="kind" label={t('common.kind')} required onSelect={resetKindDefaults} />
        <HireDateFields />
        <FieldRow>
          <CapacityField control={control} name="capacity" label={t('common.capacity')} kind={kind} required />
          <TimeRangeField control={control} name="hours" label={t('requests.terms.hours')} />
        </FieldRow>
        <TextField control={control} name="offeredRate" type="won" label={t('requests.form.offeredRate')} required />
        <SwitchField
          control={control}
          name="signalman"
          icon={Flag}
          label={t('requests.form.signalman')}
          description={t('requests.form.signalmanHint')}
        />
        <TextField
          control={control}
          name="notes"
          label={t('requests.form.notes')}
          maxLength={MAX_LENGTHS.createRequest.notes}
          multiline
          optional
        />
        <TermsSection />
      </FormBody>
    </FormProvider>
  );
}
