import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/common/ActionFooter';
import { InlineError } from '@/components/common/InlineError';
import { useFeedback } from '@/components/overlay/feedbackContext';
import { useRedeemInvitation } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSessionStore, type Account } from '@/stores/useSessionStore';

export function InvitationFooter({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSnackbar } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const redemption = useRedeemInvitation();

  function openSignIn(): void {
    useSessionStore.setState({ pendingInvitationCode: code });
    navigation.dispatch(StackActions.popToTop());
  }

  function handleJoined({ company }: Account): void {
    showSnackbar({ message: t('account.join.joined', { company: company.name }), variant: 'success' });
    navigation.goBack();
  }

  if (!isSignedIn) {
    return (
      <ActionFooter
        secondary={{ label: t('account.signIn.title'), onPress: openSignIn }}
        primary={{
          label: t('account.signIn.createAccount'),
          onPress: () => navigation.navigate('SignUp', { invitationCode: code }),
        }}
      />
    );
  }
  return (
    <ActionFooter
      primary={{
        label: t('account.join.submit'),
        loading: redemption.isPending,
        onPress: () => redemption.mutate(code, { onSuccess: handleJoined }),
      }}
    >
      <InlineError message={redemption.error && getErrorMessage(redemption.error)} />
    </ActionFooter>
  );
}
