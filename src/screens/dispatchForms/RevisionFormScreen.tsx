import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { EmptyView } from '@/components/common/EmptyView';
import { InlineError } from '@/components/common/InlineError';
import { NoticeRow } from '@/components/common/NoticeRow';
import { QueryView } from '@/components/common/QueryView';
import { ScrollContent } from '@/components/common/ScrollContent';
import { FormBody } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useProposeRevision, useReplacementOperators } from '@/hooks/useDispatches';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { RevisionKind, ScreenProps } from '@/navigation/types';
import type { Dispatch } from '@/services/dispatchService';
import { DispatchFormScreen } from './DispatchFormScreen';
import { ExtensionField, OperatorField, TermsFields } from './RevisionFields';
import { buildFormValues, buildRevisionInput, type RevisionFormValues } from './revisionFormValues';
import { useFormExit } from './useFormExit';

interface RevisionFormProps {
  dispatch: Dispatch;
  kind: RevisionKind;
  onProposed: (dispatch: Dispatch) => void;
}

function RevisionForm({
  dispatch,
  kind,
  onProposed,
  children,
}: RevisionFormProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const form = useForm<RevisionFormValues>({
    values: buildFormValues(dispatch, kind),
    resetOptions: { keepDirtyValues: true },
  });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const { mutateAsync: proposeRevision } = useProposeRevision(dispatch.id);
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    const updatedDispatch = await proposeRevision(buildRevisionInput(values, kind));
    showSnackbar({ message: t('dispatches.revision.sent'), variant: 'success' });
    leaveScreen(() => onProposed(updatedDispatch));
  });

  return (
    <FormBody
      footer={
        <ActionFooter
          primary={{ label: t('dispatches.revision.send'), icon: Send, onPress: submit, loading: isSubmitting }}
        >
          <InlineError message={errorMessage} />
        </ActionFooter>
      }
    >
      <NoticeRow
        tone="neutral"
        icon={Info}
        text={t('dispatches.revision.explanation')}
        detail={kind === 'terms' ? t('dispatches.revision.includesDetails') : undefined}
      />
      <FormProvider {...form}>{children}</FormProvider>
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        maxLength={MAX_LENGTHS.proposeRevision.reason}
        multiline
        optional
      />
    </FormBody>
  );
}

function OperatorChangeForm(props: RevisionFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReplacementOperators(props.dispatch.id);
  return (
    <QueryView query={query}>
      {(operators) =>
        operators.length > 0 ? (
          <RevisionForm {...props}>
            <OperatorField dispatch={props.dispatch} operators={operators} />
          </RevisionForm>
        ) : (
          <ScrollContent onRefresh={query.refetch}>
            <EmptyView
              illustration="documents"
              title={t('dispatches.revision.noOperatorsTitle')}
              message={t('dispatches.revision.noOperatorsMessage')}
              action={{
                label: t('dispatches.revision.addOperator'),
                icon: Plus,
                onPress: () => navigation.navigate('OperatorForm', {}),
              }}
            />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}

/** Changed terms, an extension and an operator change are one revision, each with its own fields. */
export function RevisionFormScreen({ route }: ScreenProps<'RevisionForm'>): ReactElement {
  const { t } = useTranslation();
  const { dispatchId, kind, editedDocType } = route.params;
  const exitForm = useFormExit(editedDocType);

  function renderForm(dispatch: Dispatch): ReactElement {
    const formProps = { dispatch, kind, onProposed: exitForm };
    if (kind === 'operator') return <OperatorChangeForm {...formProps} />;
    return (
      <RevisionForm {...formProps}>
        {kind === 'extension' ? <ExtensionField dispatch={dispatch} /> : <TermsFields dispatch={dispatch} />}
      </RevisionForm>
    );
  }

  return (
    <DispatchFormScreen dispatchId={dispatchId} title={t(`dispatches.revision.titles.${kind}`)}>
      {renderForm}
    </DispatchFormScreen>
  );
}
