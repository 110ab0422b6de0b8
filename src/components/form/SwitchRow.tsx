import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { colors, radii } from '@/constants/theme';

export interface SwitchRowProps {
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
