import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { EquipmentKind } from '@/constants/equipment';
import { colors, spacing } from '@/constants/theme';
import { EquipmentThumbnail } from './EquipmentThumbnail';

const NARROW_WINDOW_WIDTH = 380;

interface EquipmentCardProps {
  kind: EquipmentKind;
  title: string;
  subtitle: string;
  /** The third line, such as badges or a rate. It wraps. */
  children?: ReactNode;
  /** A strip under the card's body, such as a flush NoticeRow. */
  footer?: ReactNode;
  onPress: () => void;
  showChevron?: boolean;
}

export function EquipmentCard({
  kind,
  title,
  subtitle,
  children,
  footer,
  onPress,
  showChevron = false,
}: EquipmentCardProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <Card padded={false}>
      <AppPressable onPress={() => onPress()} style={styles.body}>
        <EquipmentThumbnail kind={kind} size={isNarrow ? 'medium' : 'large'} />
        <View style={styles.texts}>
          <AppText variant="button">{title}</AppText>
          <AppText variant="note" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
          <View style={styles.details}>{children}</View>
        </View>
        {showChevron && <ChevronRight size={20} color={colors.textTertiary} />}
      </AppPressable>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
});
