import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow';
import { FieldMessage } from './FieldMessage';
import { useField, type FieldProps } from './useField';
import { useScrollOnFocus } from './useScrollOnFocus';

interface CheckboxFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  description?: string;
  detail?: string;
}

export function CheckboxField<Values extends FieldValues>({
  description,
  detail,
  ...fieldProps
}: CheckboxFieldProps<Values>): ReactElement {
  const { field, label, errorMessage } = useField(fieldProps);
  const viewRef = useScrollOnFocus(field.ref);
  return (
    <View ref={viewRef}>
      <ChoiceRow
        role="checkbox"
        label={label}
        description={description}
        detail={detail}
        checked={Boolean(field.value)}
        onPress={() => field.onChange(!field.value)}
      />
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}
