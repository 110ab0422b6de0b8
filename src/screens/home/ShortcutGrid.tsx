import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { fonts, sizes, spacing, type Tone } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { MAX_SIDE_BY_SIDE_FONT_SCALE } from '@/hooks/useIsTextEnlarged';

interface Shortcut {
  name: 'sites' | 'requests' | 'offers' | 'dispatches' | 'operators' | 'statements';
  icon: LucideIcon;
  tone: Tone;
  isShown: boolean;
  onPress: () => void;
}

export function ShortcutGrid(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { roles } = useCurrentUser();
  const isRequester = roles.includes('requester');
  const isSupplier = roles.includes('supplier');

  function openJobs(segment: 'requests' | 'offers' | 'dispatches'): void {
    navigation.navigate('Main', { screen: 'Jobs', params: { segment } });
  }

  function openOperators(): void {
    navigation.navigate('Main', { screen: 'MyEquipment', params: { segment: 'operators' } });
  }

  const shortcuts: Shortcut[] = [
    {
      name: 'sites',
      icon: MapPinned,
      tone: 'brand',
      isShown: isRequester || !isSupplier,
      onPress: () => navigation.navigate('Sites'),
    },
    { name: 'requests', icon: Send, tone: 'aerial', isShown: isRequester, onPress: () => openJobs('requests') },
    { name: 'offers', icon: Inbox, tone: 'excavator', isShown: isSupplier, onPress: () => openJobs('offers') },
    { name: 'dispatches', icon: CalendarCheck, tone: 'forklift', isShown: true, onPress: () => openJobs('dispatches') },
    { name: 'operators', icon: HardHat, tone: 'dump', isShown: isSupplier && !isRequester, onPress: openOperators },
    {
      name: 'statements',
      icon: ReceiptText,
      tone: 'other',
      isShown: true,
      onPress: () => navigation.navigate('Statements'),
    },
  ];

  return (
    <Card padded={false} style={styles.card}>
      {shortcuts
        .filter(({ isShown }) => isShown)
        .map(({ name, icon, tone, onPress }) => (
          <AppPressable key={name} onPress={onPress} style={styles.shortcut}>
            <IconTile icon={icon} tone={tone} />
            <AppText variant="caption" maxFontSizeMultiplier={MAX_SIDE_BY_SIDE_FONT_SCALE} style={styles.label}>
              {t(`home.shortcuts.${name}`)}
            </AppText>
          </AppPressable>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  shortcut: { flexGrow: 1, minWidth: sizes.touchTarget, alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
  label: { fontFamily: fonts.semiBold },
});
