import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { colors, radii } from '@/constants/theme';
import { FieldMessage } from './FieldMessage';
import { useField, type FieldProps } from './useField';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({ label, description, icon, checked, onChange }: SwitchRowProps): ReactElement {
  return (
    <AppPressable role="switch" aria-checked={checked} onPress={() => onChange(!checked)}>
      <ListRow
        title={label}
        subtitle={description}
        leading={icon && <IconTile icon={icon} />}
        trailing={
          <View style={[styles.track, checked && styles.checkedTrack]}>
            <View style={styles.thumb}>{checked && <Check size={16} color={colors.text} strokeWidth={3} />}</View>
          </View>
        }
      />
    </AppPressable>
  );
}

type ToggleRowProps<Values extends FieldValues> = FieldProps<Values> & Pick<SwitchRowProps, 'description' | 'icon'>;

export function ToggleRow<Values extends FieldValues>({
  description,
  icon,
  ...fieldProps
}: ToggleRowProps<Values>): ReactElement {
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

const styles = StyleSheet.create({
  track: { width: 56, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline, alignItems: 'flex-start' },
  checkedTrack: { backgroundColor: colors.inverse, alignItems: 'flex-end' },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
