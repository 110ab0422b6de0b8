import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Screen } from '@/components/common/Screen';
import { NewPasswordForm } from './NewPasswordForm';
import { ResetEmailForm } from './ResetEmailForm';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }
  return (
    <Screen background="surface">
      <NavigationHeader title={t('account.reset.title')} />
      {isCodeSent ? (
        <NewPasswordForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <ResetEmailForm initialEmail={email} onSent={showCodeForm} />
      )}
    </Screen>
  );
}
