import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { FormIntroduction } from '@/components/form/FormIntroduction';
import { FormBody } from '@/components/form/FormScreen';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { useCheckInvitationCode } from '@/hooks/useCompany';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { ScreenProps } from '@/navigation/types';
import { InvitationCodeField } from './InvitationCodeField';
import { InvitationView } from './InvitationView';

export function JoinCompanyScreen({ navigation, route }: ScreenProps<'JoinCompany'>): ReactElement {
  const { t } = useTranslation();
  const code = route.params?.code;
  const form = useForm({ defaultValues: { invitationCode: '' } });
  const { mutateAsync: checkInvitationCode } = useCheckInvitationCode();
  const submission = useFormSubmission(form, async ({ invitationCode }) => {
    await checkInvitationCode(invitationCode);
    navigation.setParams({ code: invitationCode });
  });

  return (
    <Screen background={code ? 'background' : 'surface'}>
      <NavigationHeader title={t('account.join.title')} />
      {code ? (
        <InvitationView code={code} onChangeCode={() => navigation.setParams({ code: undefined })} />
      ) : (
        <FormBody footer={<SubmitFooter label={t('common.next')} submission={submission} />}>
          <FormIntroduction heading={t('account.join.heading')} message={t('account.join.message')} />
          <InvitationCodeField control={form.control} name="invitationCode" />
        </FormBody>
      )}
    </Screen>
  );
}
