import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import type { Option } from '@/components/overlay/OptionSheet';
import { spacing } from '@/constants/theme';
import { FieldMessage } from './FieldMessage';
import { useChoices, type ChoicesProps } from './useChoices';

interface ChipFieldProps<Values extends FieldValues> extends ChoicesProps<Values> {
  options: readonly Option<string>[];
}

export function ChipField<Values extends FieldValues>({
  options,
  ...choicesProps
}: ChipFieldProps<Values>): ReactElement {
  const { viewRef, label, errorMessage, isSelected, selectValue } = useChoices(choicesProps);
  return (
    <View ref={viewRef} role="group" aria-label={label}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={isSelected(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ChipRow>
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingBottom: spacing.sm } });
