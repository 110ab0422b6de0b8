import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that calls `navigate` only if this screen is focused. Use it after a request: if the user has left
 * meanwhile, `goBack` or `replace` would remove the screen that is open now.
 */
export function useNavigateIfFocused(): (navigate: () => void) => void {
  const navigation = useNavigation();
  return (navigate) => {
    if (navigation.isFocused()) navigate();
  };
}
