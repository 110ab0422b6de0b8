import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { ModalSheet } from './ModalSheet';

/** A longer list of one-line options, such as the provinces, takes two columns. */
const MAX_SINGLE_COLUMN_COUNT = 10;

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
  const isGrid = options.length > MAX_SINGLE_COLUMN_COUNT && options.every(({ description }) => !description);
  return (
    <ModalSheet {...sheetProps}>
      <View role="radiogroup" style={isGrid && styles.grid}>
        {options.map((option) => (
          <View key={option.value} style={isGrid && styles.cell}>
            <ChoiceRow
              role="radio"
              label={option.label}
              description={option.description}
              checked={option.value === value}
              onPress={() => {
                onSelect(option.value);
                sheetProps.onClose();
              }}
            />
          </View>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', justifyContent: 'center' },
});
