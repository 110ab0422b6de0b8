import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { SelectionMark } from '@/components/form/SelectionMark';
import { colors, radii, spacing } from '@/constants/theme';
import { ChannelIcon } from './ChannelIcon';

const CHANNELS = ['kakao', 'email'] as const;
export type SelectableChannel = (typeof CHANNELS)[number];

interface ChannelSelectorProps {
  value: SelectableChannel;
  onChange: (channel: SelectableChannel) => void;
}

export function ChannelSelector({ value, onChange }: ChannelSelectorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('sharing.sheet.channel')} style={styles.row}>
      {CHANNELS.map((channel) => (
        <AppPressable
          key={channel}
          role="radio"
          aria-checked={channel === value}
          onPress={() => onChange(channel)}
          style={[styles.tile, channel === value && styles.selectedTile]}
        >
          <ChannelIcon channel={channel} />
          <AppText variant="strong">{t(`sharing.channels.${channel}`)}</AppText>
          {channel === value && (
            <View style={styles.mark}>
              <SelectionMark checked size={22} />
            </View>
          )}
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selectedTile: { borderColor: colors.text, backgroundColor: colors.surface },
  mark: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
