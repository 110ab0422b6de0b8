import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { colors, spacing } from '@/constants/theme';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { fieldStyles } from './fieldStyles';
import { useScrollOnFocus } from './useScrollOnFocus';

interface PickerBoxProps extends FieldMessageProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon: LucideIcon;
  onPress: () => void;
  /** Replaces the icon with a clear button while there is a value. */
  onClear?: () => void;
  disabled?: boolean;
  /** The `ref` of the form field that the box shows. */
  fieldRef?: RefCallBack;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon: Icon,
  onPress,
  onClear,
  disabled = false,
  fieldRef,
  errorMessage,
  hint,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const viewRef = useScrollOnFocus(fieldRef);
  const isClearable = onClear !== undefined && Boolean(valueText);
  return (
    <View ref={viewRef}>
      <View
        style={[fieldStyles.box, disabled && fieldStyles.disabled, errorMessage !== undefined && fieldStyles.invalid]}
      >
        <AppPressable
          aria-label={label}
          aria-valuetext={valueText}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          <View style={fieldStyles.texts}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText
              variant={valueText ? 'value' : 'body'}
              color={valueText ? 'text' : 'textTertiary'}
              style={styles.value}
            >
              {valueText || (placeholder ?? t('common.select'))}
            </AppText>
          </View>
          {!isClearable && <Icon size={20} color={colors.textSecondary} />}
        </AppPressable>
        {isClearable && (
          <IconButton icon={X} label={t('common.clearField', { label })} color="textSecondary" onPress={onClear} />
        )}
      </View>
      <FieldMessage errorMessage={errorMessage} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  value: { lineHeight: 24 },
});
