import { SignInScreen } from '@/screens/auth/SignInScreen';
import { AboutScreen } from '@/screens/profile/AboutScreen';
import { Stack } from '../stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
