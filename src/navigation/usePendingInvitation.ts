import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSessionStore } from '@/stores/useSessionStore';

/** Reopens the invitation for which the user has just signed in. */
export function usePendingInvitation(): void {
  const navigation = useNavigation();
  const code = useSessionStore((state) => state.pendingInvitationCode);
  useEffect(() => {
    if (!code) return;
    useSessionStore.setState({ pendingInvitationCode: null });
    navigation.navigate('JoinCompany', { code });
  }, [code, navigation]);
}
