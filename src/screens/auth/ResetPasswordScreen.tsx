import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { NewPasswordForm } from './NewPasswordForm';
import { ResetEmailForm } from './ResetEmailForm';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState<string>();
  return (
    <Screen background="surface">
      <NavigationHeader title={t('account.reset.title')} />
      {email ? (
        <NewPasswordForm email={email} onChangeEmail={() => setEmail(undefined)} />
      ) : (
        <ResetEmailForm onSent={setEmail} />
      )}
    </Screen>
  );
}
