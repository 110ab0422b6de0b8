import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { InlineError } from '@/components/common/InlineError';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { TextField } from '@/components/form/TextField';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useCreateInvitation, type InvitationInput } from '@/hooks/useCompany';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmission } from '@/hooks/useFormSubmission';

const INVITED_ROLES = ['approver', 'requester'] as const;

export function InviteSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useFeedback();
  const { allowedActions } = useCurrentUser();
  const form = useForm<InvitationInput>({ defaultValues: { email: '', role: 'approver' } });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const { mutateAsync: createInvitation } = useCreateInvitation();
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    await createInvitation(values);
    form.reset();
    onClose();
    showSnackbar({ message: t('account.members.sent'), variant: 'success' });
  });

  return (
    <ModalSheet
      visible={visible}
      onClose={onClose}
      title={t('account.members.inviteTitle')}
      description={t('account.members.inviteMessage')}
      footer={
        <>
          <InlineError message={errorMessage} />
          <ActionButton icon={Send} label={t('account.members.send')} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="email"
        label={t('account.fields.email')}
        required
        type="email"
        autoComplete="off"
      />
      {allowedActions.includes('inviteRequester') && (
        <View role="radiogroup" aria-label={t('account.fields.role')}>
          {INVITED_ROLES.map((role) => (
            <ChoiceRow
              key={role}
              role="radio"
              label={t(`common.roles.${role}`)}
              description={t(`account.members.invitedRoles.${role}`)}
              checked={roleField.value === role}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </View>
      )}
    </ModalSheet>
  );
}
