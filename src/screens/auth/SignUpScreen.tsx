import Building from 'lucide-react-native/icons/building';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BizRegNoField } from '@/components/account/BizRegNoField';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { useBizRegNoConfirmation } from '@/components/account/useBizRegNoConfirmation';
import { ActionButton } from '@/components/common/ActionButton';
import { FormIntroduction } from '@/components/form/FormIntroduction';
import { FormScreen } from '@/components/form/FormScreen';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { MAX_LENGTHS } from '@/generated/maxLengths';
import { useSignUp } from '@/hooks/useAuth';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { getLanguage } from '@/i18n/i18n';
import type { ScreenProps } from '@/navigation/types';
import { IdentifierField } from './IdentifierField';
import { InvitationCodeField } from './InvitationCodeField';
import { RoleCards } from './RoleCards';

interface SignUpValues {
  displayName: string;
  identifier: string;
  password: string;
  roles: ('requester' | 'supplier')[];
  company: { name: string; bizRegNo: string };
  invitationCode: string;
}

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const linkedCode = route.params?.invitationCode ?? '';
  const [hasInvitation, setHasInvitation] = useState(linkedCode !== '');
  const form = useForm<SignUpValues>({
    defaultValues: {
      displayName: '',
      identifier: route.params?.identifier ?? '',
      password: '',
      roles: [],
      company: { name: '', bizRegNo: '' },
      invitationCode: linkedCode,
    },
  });
  const { control } = form;
  useDiscardGuard(form.formState.isDirty);
  const confirmBizRegNo = useBizRegNoConfirmation();
  const { mutateAsync: signUp } = useSignUp();

  const submission = useFormSubmission(form, async ({ roles, company, invitationCode, ...profile }) => {
    if (!hasInvitation && !(await confirmBizRegNo(company.bizRegNo))) return;
    await signUp({ ...profile, language: getLanguage(), ...(hasInvitation ? { invitationCode } : { roles, company }) });
  });

  return (
    <FormScreen
      leading="back"
      title={t('account.signUp.title')}
      footer={<SubmitFooter label={t('account.signUp.submit')} submission={submission} />}
    >
      <TextField
        control={control}
        name="displayName"
        label={t('account.fields.displayName')}
        maxLength={MAX_LENGTHS.signUp.displayName}
        required
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('identifier')}
      />
      <IdentifierField control={control} name="identifier" onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField control={control} name="password" label={t('account.fields.password')} />
      <ActionButton
        variant="outline"
        size="small"
        icon={hasInvitation ? Building : MailOpen}
        label={t(hasInvitation ? 'account.signUp.useOwnCompany' : 'account.signUp.useInvitation')}
        onPress={() => setHasInvitation(!hasInvitation)}
      />
      {hasInvitation ? (
        <>
          <FormIntroduction
            heading={t('account.signUp.invitationHeading')}
            message={t('account.signUp.invitationHint')}
          />
          <InvitationCodeField control={control} name="invitationCode" />
        </>
      ) : (
        <>
          <FormIntroduction heading={t('account.signUp.rolesHeading')} message={t('account.signUp.rolesHint')} />
          <RoleCards control={control} name="roles" label={t('account.fields.role')} required />
          <FormIntroduction heading={t('account.signUp.companyHeading')} message={t('account.signUp.companyHint')} />
          <TextField
            control={control}
            name="company.name"
            label={t('account.fields.companyName')}
            maxLength={MAX_LENGTHS.signUp.company.name}
            required
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('company.bizRegNo')}
          />
          <BizRegNoField control={control} name="company.bizRegNo" />
        </>
      )}
    </FormScreen>
  );
}
