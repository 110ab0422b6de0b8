import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { KindGrid } from '@/components/equipment/KindGrid';
import { FieldMessage } from './FieldMessage';
import { useChoices, type ChoicesProps } from './useChoices';

interface KindSelectorProps<Values extends FieldValues> extends ChoicesProps<Values> {
  /** Called after the form's value has changed. */
  onSelect?: () => void;
}

export function KindSelector<Values extends FieldValues>({
  onSelect,
  ...choicesProps
}: KindSelectorProps<Values>): ReactElement {
  const { viewRef, label, errorMessage, role, isSelected, selectValue } = useChoices(choicesProps);
  return (
    <View ref={viewRef} role="group" aria-label={label}>
      <KindGrid
        role={role}
        isSelected={isSelected}
        onPress={(kind) => {
          if (role === 'radio' && isSelected(kind)) return;
          selectValue(kind);
          onSelect?.();
        }}
      />
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}
