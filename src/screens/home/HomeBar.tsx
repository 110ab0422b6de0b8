import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { Wordmark } from '@/components/common/Wordmark';
import { colors, radii, spacing } from '@/constants/theme';
import { useMainAction } from './useMainAction';

/** Home's top bar. While `isCollapsed`, it shows the hero's main button, which has scrolled out of view. */
export function HomeBar({ isCollapsed }: { isCollapsed: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { shortLabel, icon, onPress } = useMainAction();
  const mapButton = { icon: MapIcon, label: t('home.map.open'), onPress: () => navigation.navigate('RegionMap') };
  return (
    <View style={[styles.bar, { paddingTop: top + spacing.xs }]}>
      <View style={styles.wordmark}>
        <Wordmark />
      </View>
      {isCollapsed ? (
        <>
          <IconButton variant="onBrand" {...mapButton} />
          <ActionButton
            variant="light"
            size="small"
            label={shortLabel}
            icon={icon}
            onPress={onPress}
            style={styles.pill}
          />
        </>
      ) : (
        <ActionButton variant="translucent" size="small" style={styles.pill} {...mapButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    backgroundColor: colors.brand,
  },
  wordmark: { flex: 1 },
  pill: { borderRadius: radii.chip, paddingHorizontal: 14 },
});
