import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAuthStore } from '@/stores/useAuthStore';

/** Reopens the invitation for which the user has just signed in. */
export function usePendingInvitation(): void {
  const navigation = useNavigation();
  const code = useAuthStore((state) => state.pendingInvitationCode);
  useEffect(() => {
    if (!code) return;
    useAuthStore.setState({ pendingInvitationCode: null });
    navigation.navigate('JoinCompany', { code });
  }, [code, navigation]);
}
