import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { ModalSheet } from './ModalSheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

/** A single choice that closes the sheet when it is made. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <ModalSheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="radio"
            label={option.label}
            description={option.description}
            checked={option.value === value}
            onPress={() => {
              onSelect(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
