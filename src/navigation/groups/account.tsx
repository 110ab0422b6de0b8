import { JoinCompanyScreen } from '@/screens/auth/JoinCompanyScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { AboutScreen } from '@/screens/profile/AboutScreen';
import { ChangePasswordScreen } from '@/screens/profile/ChangePasswordScreen';
import { CompanyScreen } from '@/screens/profile/CompanyScreen';
import { DeleteAccountScreen } from '@/screens/profile/DeleteAccountScreen';
import { EditContactScreen } from '@/screens/profile/EditContactScreen';
import { EditNameScreen } from '@/screens/profile/EditNameScreen';
import { Stack } from '../stack';

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
  </Stack.Group>
);

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="EditContact" component={EditContactScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="Company" component={CompanyScreen} />
    <Stack.Screen name="JoinCompany" component={JoinCompanyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
