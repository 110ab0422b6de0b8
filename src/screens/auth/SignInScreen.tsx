import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { InlineError } from '@/components/common/InlineError';
import { NoticeRow } from '@/components/common/NoticeRow';
import { Screen } from '@/components/common/Screen';
import { useStatusBarBackdrop } from '@/components/common/useStatusBarBackdrop';
import { TextField } from '@/components/form/TextField';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useSignIn } from '@/hooks/useAuth';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import type { ScreenProps } from '@/navigation/types';
import { useSessionStore } from '@/stores/useSessionStore';
import { IdentifierField } from './IdentifierField';
import { SignInHero } from './SignInHero';

/** Keeps the next field, an inline error and the sign-in button above the keyboard. */
const KEYBOARD_OFFSET = sizes.field + 2 * sizes.button + spacing.xxl;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { scrollProps, backdrop } = useStatusBarBackdrop();
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const form = useForm({ defaultValues: { identifier: '', password: '' } });
  const { mutateAsync: signIn } = useSignIn();
  const { submit, isSubmitting, errorMessage } = useFormSubmission(form, signIn);

  return (
    <Screen background="surface" statusBar="light">
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHero />
        <View style={[styles.sheet, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
          <AppText role="heading" variant="title">
            {t('account.signIn.title')}
          </AppText>
          {signOutReason && signOutReason !== 'requested' && !errorMessage && (
            <NoticeRow tone="info" icon={Info} text={t(`account.signIn.${signOutReason}`)} />
          )}
          <IdentifierField control={form.control} name="identifier" onSubmitEditing={() => form.setFocus('password')} />
          <TextField
            control={form.control}
            name="password"
            label={t('account.fields.password')}
            required
            type="password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <InlineError message={errorMessage} />
          <View style={styles.buttons}>
            <ActionButton label={t('account.signIn.title')} loading={isSubmitting} onPress={submit} />
            <ActionButton
              variant="secondary"
              label={t('account.signIn.createAccount')}
              onPress={() => navigation.navigate('SignUp', { identifier: form.getValues('identifier') })}
            />
            <ActionButton
              variant="text"
              size="small"
              label={t('account.signIn.forgotPassword')}
              onPress={() => navigation.navigate('ResetPassword')}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
      {backdrop}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    gap: spacing.md,
  },
  buttons: { gap: spacing.sm, paddingTop: spacing.xs },
});
