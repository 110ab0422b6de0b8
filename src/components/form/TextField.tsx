import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText, MAX_FONT_SCALE } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { colors, fonts, spacing, typography } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { formatWonInput } from '@/utils/numbers';
import { countCharacters } from '@/utils/textLength';
import { FieldMessage } from './FieldMessage';
import { fieldStyles } from './fieldStyles';
import { useField, type FieldProps } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;
const INPUT_PRESETS = {
  text: {},
  password: { ...VERBATIM, autoComplete: 'current-password' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  won: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'> {
  /** Selects the keyboard and autofill. A `won` value is digits with separators, such as "750,000". */
  type?: keyof typeof INPUT_PRESETS;
  hint?: string;
  /** The server's limit, checked on blur. `TextInput` never gets it, because its own limit breaks Hangul composition. */
  maxLength?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label: baseLabel,
  required,
  optional,
  type = 'text',
  hint,
  maxLength,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {
    field,
    label,
    errorMessage: formErrorMessage,
  } = useField({ control, name, label: baseLabel, required, optional });
  const { ref: fieldRef, value, onChange, onBlur } = field;
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [wasTooLongOnBlur, setWasTooLongOnBlur] = useState(false);
  useImperativeHandle(fieldRef, () => ({ focus: () => inputRef.current?.focus() }));

  const text: string = value ?? '';
  const isTooLong =
    maxLength !== undefined && countCharacters(text, { isMultiline: Boolean(inputProps.multiline) }) > maxLength;
  const errorMessage = wasTooLongOnBlur && isTooLong ? getErrorMessage('tooLong', maxLength) : formErrorMessage;

  function handleBlur(): void {
    setIsFocused(false);
    setWasTooLongOnBlur(isTooLong);
    // Any change clears the server's error, which trimming does not correct.
    const canTrim = type !== 'password' && formErrorMessage === undefined;
    if (canTrim && text !== text.trim()) onChange(text.trim());
    onBlur();
  }

  return (
    <View>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => inputRef.current?.focus()}
        style={[
          fieldStyles.box,
          inputProps.readOnly && fieldStyles.disabled,
          isFocused && fieldStyles.focused,
          errorMessage !== undefined && fieldStyles.invalid,
        ]}
      >
        <View style={[fieldStyles.texts, type !== 'password' && styles.trailingInset]}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <View style={styles.inputRow}>
            <TextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={errorMessage ?? hint}
              value={type === 'won' ? formatWonInput(text) : text}
              onChangeText={(typedText) => onChange(type === 'won' ? formatWonInput(typedText) : typedText)}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
              secureTextEntry={type === 'password' && !isPasswordVisible}
              placeholderTextColor={colors.textTertiary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.input, text === '' && styles.emptyInput, inputProps.multiline && styles.multilineInput]}
              {...INPUT_PRESETS[type]}
              {...inputProps}
            />
            {type === 'won' && (
              <AppText variant="bodySmall" color="textSecondary">
                {t('common.won')}
              </AppText>
            )}
          </View>
        </View>
        {type === 'password' && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            label={t(isPasswordVisible ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </Pressable>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  trailingInset: { paddingRight: spacing.md },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 24,
    padding: 0,
    fontFamily: typography.value.fontFamily,
    fontSize: typography.value.fontSize,
    color: colors.text,
  },
  emptyInput: { fontFamily: fonts.medium },
  multilineInput: { ...typography.body, minHeight: 72, maxHeight: 168, textAlignVertical: 'top' },
});
