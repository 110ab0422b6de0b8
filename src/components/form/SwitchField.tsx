import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { useField, type FieldProps } from './useField';

type SwitchFieldProps<Values extends FieldValues> = FieldProps<Values> & Pick<SwitchRowProps, 'description' | 'icon'>;

export function SwitchField<Values extends FieldValues>({
  description,
  icon,
  ...fieldProps
}: SwitchFieldProps<Values>): ReactElement {
  const { field, label, errorMessage } = useField(fieldProps);
  return (
    <View>
      <SwitchRow
        label={label}
        description={description}
        icon={icon}
        checked={Boolean(field.value)}
        onChange={field.onChange}
      />
      <FieldMessage errorMessage={errorMessage} />
    </View>
  );
}
