import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NoticeRow } from '@/components/common/NoticeRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ChipField } from '@/components/form/ChipField';
import { FormBody } from '@/components/form/FormScreen';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useUpdateWorkDetails } from '@/hooks/useDispatches';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { ScreenProps } from '@/navigation/types';
import type { Schema } from '@/services/apiTypes';
import type { Dispatch } from '@/services/dispatchService';
import { formatPhoneNumber } from '@/utils/numbers';
import { DispatchFormScreen } from './DispatchFormScreen';
import { useFormExit } from './useFormExit';

type WorkDetails = Schema<'WorkDetails'>;
type FormValues = { [Field in keyof WorkDetails]: NonNullable<WorkDetails[Field]> };

const PLAN_FIELDS = ['workDescription', 'groundCondition', 'travelRoute', 'workMethod'] as const;
const SIGNAL_METHODS = ['hand', 'radio', 'whistle'] as const;

function buildFormValues(details: WorkDetails): FormValues {
  return {
    workDescription: details.workDescription ?? '',
    groundCondition: details.groundCondition ?? '',
    travelRoute: details.travelRoute ?? '',
    workMethod: details.workMethod ?? '',
    supervisorName: details.supervisorName ?? '',
    signalmanName: details.signalmanName ?? '',
    signalmanCompany: details.signalmanCompany ?? '',
    signalmanPhone: details.signalmanPhone ? formatPhoneNumber(details.signalmanPhone) : '',
    signalMethods: details.signalMethods,
  };
}

function WorkDetailsForm({
  dispatch,
  onSaved,
}: {
  dispatch: Dispatch;
  onSaved: (dispatch: Dispatch) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const form = useForm<FormValues>({
    values: buildFormValues(dispatch.workDetails),
    resetOptions: { keepDirtyValues: true },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const { mutateAsync: updateWorkDetails } = useUpdateWorkDetails(dispatch.id);
  const submission = useFormSubmission(form, async (values) => {
    const updatedDispatch = await updateWorkDetails(values);
    showSnackbar({ message: t('common.saved'), variant: 'success' });
    leaveScreen(() => onSaved(updatedDispatch));
  });

  // No field is `required`: partial details can be saved, and only approval needs all of `requiredDetails`.
  const getFieldProps = (name: keyof FormValues): { name: keyof FormValues; label: string; optional: boolean } => ({
    name,
    label: t(`dispatches.workDetails.${name}`),
    optional: !dispatch.requiredDetails.includes(name),
  });
  const { control } = form;
  const maxLengths = MAX_LENGTHS.updateWorkDetails;

  return (
    <FormBody footer={<SubmitFooter label={t('common.save')} submission={submission} />}>
      <NoticeRow tone="neutral" icon={Info} text={t('dispatches.workDetails.explanation')} />
      {PLAN_FIELDS.map((name) => (
        <TextField
          key={name}
          control={control}
          {...getFieldProps(name)}
          maxLength={maxLengths[name]}
          placeholder={t(`dispatches.workDetails.examples.${name}`)}
          multiline
        />
      ))}
      <TextField control={control} {...getFieldProps('supervisorName')} maxLength={maxLengths.supervisorName} />
      {dispatch.terms.hire.signalman && (
        <>
          <SectionHeader title={t('dispatches.workDetails.signalman')} />
          <TextField control={control} {...getFieldProps('signalmanName')} maxLength={maxLengths.signalmanName} />
          <TextField control={control} {...getFieldProps('signalmanCompany')} maxLength={maxLengths.signalmanCompany} />
          <TextField control={control} {...getFieldProps('signalmanPhone')} type="phone" autoComplete="off" />
          <ChipField
            control={control}
            {...getFieldProps('signalMethods')}
            multiple
            options={SIGNAL_METHODS.map((value) => ({ value, label: t(`dispatches.workDetails.methods.${value}`) }))}
          />
        </>
      )}
    </FormBody>
  );
}

export function WorkDetailsFormScreen({ route }: ScreenProps<'WorkDetailsForm'>): ReactElement {
  const { t } = useTranslation();
  const exitForm = useFormExit(route.params.editedDocType);
  return (
    <DispatchFormScreen dispatchId={route.params.dispatchId} title={t('dispatches.workDetails.title')}>
      {(dispatch) => <WorkDetailsForm dispatch={dispatch} onSaved={exitForm} />}
    </DispatchFormScreen>
  );
}
