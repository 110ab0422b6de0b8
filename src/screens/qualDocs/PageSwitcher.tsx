import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';

interface PageSwitcherProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

/** Styled for a dark background. Renders nothing when `pageCount` is 1. */
export function PageSwitcher({ pageIndex, pageCount, onChange }: PageSwitcherProps): ReactElement | null {
  const { t } = useTranslation();
  if (pageCount < 2) return null;
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        color="onInverse"
        label={t('fleet.mask.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText aria-live="polite" variant="label" color="onInverse">
        {t('fleet.mask.pageNumber', { pageNumber: pageIndex + 1, pageCount })}
      </AppText>
      <IconButton
        icon={ChevronRight}
        color="onInverse"
        label={t('fleet.mask.nextPage')}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
