import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { ChipRow } from '@/components/common/ChipRow';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { FilterSheets } from './FilterSheets';
import { useFilterLabels, type FilterName } from './useFilterLabels';

const FILTER_NAMES: FilterName[] = ['kind', 'tonnage', 'dates'];

export function FilterBar(): ReactElement {
  const { t } = useTranslation();
  const labels = useFilterLabels();
  const [openFilter, setOpenFilter] = useState<FilterName>();
  return (
    <>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <AppPressable
            key={name}
            aria-label={t(`home.filters.${name}`)}
            aria-valuetext={labels[name]}
            onPress={() => setOpenFilter(name)}
            style={[styles.button, labels[name] !== undefined && styles.activeButton]}
          >
            <AppText variant="chip">
              {labels[name] ?? t(name === 'kind' ? 'home.filters.allKinds' : `home.filters.${name}`)}
            </AppText>
            <ChevronDown size={iconSizes.small} color={colors.text} />
          </AppPressable>
        ))}
      </ChipRow>
      <FilterSheets openFilter={openFilter} onClose={() => setOpenFilter(undefined)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surface,
  },
  activeButton: { borderWidth: 2, borderColor: colors.text },
});
