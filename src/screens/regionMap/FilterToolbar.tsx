import Calendar from 'lucide-react-native/icons/calendar';
import Truck from 'lucide-react-native/icons/truck';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterSheets } from '@/components/catalog/FilterSheets';
import { useFilterLabels, type FilterName } from '@/components/catalog/useFilterLabels';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { colors, iconSizes, radii, shadows, spacing } from '@/constants/theme';

const BUTTONS = [
  { name: 'kind', icon: Truck, labelKey: 'home.filters.kind' },
  { name: 'tonnage', icon: Weight, labelKey: 'home.filters.tonnageShort' },
  { name: 'dates', icon: Calendar, labelKey: 'home.filters.datesShort' },
] as const;

export function FilterToolbar(): ReactElement {
  const { t } = useTranslation();
  const labels = useFilterLabels();
  const [openFilter, setOpenFilter] = useState<FilterName>();
  return (
    <View style={styles.toolbar}>
      {BUTTONS.map(({ name, icon: Icon, labelKey }) => {
        const isActive = labels[name] !== undefined;
        const color = isActive ? 'onInverse' : 'text';
        return (
          <AppPressable
            key={name}
            aria-valuetext={labels[name]}
            onPress={() => setOpenFilter(name)}
            style={[styles.button, isActive && styles.activeButton]}
          >
            <Icon size={iconSizes.medium} color={colors[color]} />
            <AppText variant="badge" color={color} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
      <FilterSheets openFilter={openFilter} onClose={() => setOpenFilter(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: spacing.md,
    right: 10,
    padding: spacing.xs,
    gap: 2,
    borderRadius: 30,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  button: { width: 52, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  activeButton: { backgroundColor: colors.inverse },
});
