import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { InlineError } from '@/components/common/InlineError';
import { NoticeRow } from '@/components/common/NoticeRow';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormBody } from '@/components/form/FormScreen';
import { NumberStepper } from '@/components/form/NumberStepper';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { DAY_TYPES, DEFAULT_HOURS, type DayType } from '@/constants/workReports';
import { LIMITS } from '@/generated/limits';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useEnqueueReport } from '@/hooks/useReportQueue';
import { ApiError, type FieldError } from '@/services/apiError';
import type { Schema } from '@/services/apiTypes';
import { countCharacters } from '@/utils/textLength';
import { DiscardReportButton } from './DiscardReportButton';
import { HireSummary } from './HireSummary';
import { PhotoField } from './PhotoField';
import type { ReportDay } from './reportDays';
import { createDraft, getInitialValues, type ReportFormValues } from './reportFormValues';
import { ReportProblem } from './ReportProblem';

const HOUR_STEP = 0.5;

interface WorkReportFormProps {
  dispatch: Schema<'Dispatch'>;
  initialDate: string;
  maximumDate: string;
  getDay: (date: string) => ReportDay;
}

/** `hours` is HH:mm-HH:mm. */
function isNightShift(hours: string): boolean {
  const [startTime = '', endTime = ''] = hours.split('-');
  return endTime < startTime;
}

export function WorkReportForm({ dispatch, initialDate, maximumDate, getDay }: WorkReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const isOnline = useIsOnline();
  const enqueueReport = useEnqueueReport();
  const [editedDate] = useState(initialDate);
  // The form opens from the cache, which may lack the day's report, so untouched fields follow the refetched list.
  const editedDay = getDay(editedDate);
  const form = useForm({ values: getInitialValues(editedDay), resetOptions: { keepDirtyValues: true } });
  const { control } = form;
  const [date, dayType, hours, overtime] = useWatch({ control, name: ['date', 'dayType', 'hours', 'overtime'] });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const isWorked = dayType !== 'notWorked';
  const isLocked = editedDay.status === 'confirmed';

  /** A queued report can reach the server days later, so the errors that the controls allow are checked here. */
  function listFieldErrors(values: ReportFormValues): FieldError[] {
    const errors: FieldError[] = [];
    const limit = LIMITS.maxReportDescriptionLength;
    if (values.date !== editedDate && getDay(values.date).status !== 'missing') {
      errors.push({ field: 'date', code: 'reportExists' });
    }
    if (values.description.trim() === '') errors.push({ field: 'description', code: 'required' });
    if (countCharacters(values.description, { isMultiline: true }) > limit) {
      errors.push({ field: 'description', code: 'tooLong', limit });
    }
    return errors;
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    const fieldErrors = listFieldErrors(values);
    if (fieldErrors.length > 0) throw new ApiError('validationFailed', { fieldErrors });
    await enqueueReport(createDraft(dispatch, values, getDay(values.date).report?.version), editedDay.queuedReport?.id);
    showSnackbar(
      isOnline
        ? { variant: 'success', message: t('reports.queuedOnline') }
        : { variant: 'offline', message: t('reports.queuedOffline'), detail: t('reports.queuedOfflineDetail') },
    );
    leaveScreen();
  });

  function suggestHours(selectedDayType: DayType): void {
    form.setValue('hours', DEFAULT_HOURS[selectedDayType], { shouldDirty: true });
    if (selectedDayType === 'notWorked') form.setValue('overtime', 0, { shouldDirty: true });
  }

  const submitLabel = isWorked ? t('reports.submitHours', { hours: hours + overtime }) : t('reports.submit');
  const stepperProps = { control, step: HOUR_STEP, unit: t('reports.hourUnit'), disabled: isLocked };

  return (
    <FormBody
      footer={
        <ActionFooter
          hint={isLocked ? undefined : { icon: CloudUpload, text: t('reports.offlineHint') }}
          primary={{ label: submitLabel, loading: isSubmitting, disabled: isLocked, onPress: submit }}
        >
          <InlineError message={errorMessage} />
        </ActionFooter>
      }
    >
      <HireSummary dispatch={dispatch} date={date} />
      <ReportProblem day={editedDay} />
      {isLocked && <NoticeRow tone="neutral" icon={Lock} text={t('reports.lockedNotice')} />}
      <FieldRow>
        <DateField
          dateStyle="weekday"
          control={control}
          name="date"
          label={t('reports.date')}
          hint={isNightShift(dispatch.terms.hire.hours) ? t('reports.dateHint') : undefined}
          minimumDate={dispatch.startDate}
          maximumDate={maximumDate}
          disabled={editedDay.report !== undefined}
        />
        <SelectField
          control={control}
          name="dayType"
          label={t('reports.dayType')}
          options={DAY_TYPES.map((value) => ({ value, label: t(`reports.dayTypes.${value}`) }))}
          disabled={isLocked}
          onSelect={suggestHours}
        />
      </FieldRow>
      {isWorked && (
        <>
          <NumberStepper
            {...stepperProps}
            name="hours"
            label={t('reports.hours')}
            min={HOUR_STEP}
            max={LIMITS.maxReportHours}
          />
          <NumberStepper
            {...stepperProps}
            name="overtime"
            label={t('reports.overtime')}
            min={0}
            max={LIMITS.maxReportOvertime}
          />
        </>
      )}
      <TextField
        control={control}
        name="description"
        label={t(isWorked ? 'reports.description' : 'reports.notWorkedReason')}
        maxLength={LIMITS.maxReportDescriptionLength}
        multiline
        readOnly={isLocked}
      />
      {!isLocked && (
        <Controller
          control={control}
          name="photo"
          render={({ field }) => <PhotoField photo={field.value} onChange={field.onChange} />}
        />
      )}
      {editedDay.queuedReport && (
        <DiscardReportButton reportId={editedDay.queuedReport.id} onDiscard={() => leaveScreen()} />
      )}
    </FormBody>
  );
}
