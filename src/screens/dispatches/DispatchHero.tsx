import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building from 'lucide-react-native/icons/building';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { kindImages } from '@/assets/images';
import { AppText } from '@/components/common/AppText';
import { HeroHeader } from '@/components/common/HeroHeader';
import { IconText } from '@/components/common/IconText';
import { NavigationHeader } from '@/components/common/NavigationHeader';
import { Skeleton } from '@/components/common/Skeleton';
import { DispatchStatusBadge } from '@/components/dispatch/DispatchStatusBadge';
import { colors, iconSizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { Dispatch } from '@/services/dispatchService';

const GROUND_HEIGHT = 38;
const SUMMARY_HEIGHT = 92;
const SKELETON_WIDTHS = [130, 100, 180];
const MACHINE_SIZE = { width: 156, height: 104 };

interface DispatchHeroProps {
  dispatch: Dispatch | undefined;
  /** Reserves the summary's height, so that the tabs do not move when it arrives. */
  isLoading: boolean;
}

function StatusLine({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { formatDateRange } = useFormatters();
  return (
    <View style={styles.status}>
      <DispatchStatusBadge status={dispatch.status} />
      <AppText variant="chip" color="onBrand">
        {formatDateRange(dispatch.startDate, dispatch.endDate)}
      </AppText>
    </View>
  );
}

function CompactHero({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { formatEquipment } = useFormatters();
  const { equipment, site } = dispatch.terms;
  return (
    <HeroHeader>
      <NavigationHeader
        variant="hero"
        title={formatEquipment(equipment.kind, equipment.tonnage)}
        subtitle={site.name}
      />
      <View style={styles.compactSummary}>
        <StatusLine dispatch={dispatch} />
      </View>
    </HeroHeader>
  );
}

function IllustratedHero({ dispatch }: { dispatch: Dispatch }): ReactElement {
  const { t } = useTranslation();
  const { formatEquipment } = useFormatters();
  const { equipment, site, lessee, lessor } = dispatch.terms;
  const partyProps = { variant: 'label', color: 'onBrand', numberOfLines: 1, style: styles.party } as const;
  return (
    <HeroHeader groundHeight={GROUND_HEIGHT}>
      <Image aria-hidden source={kindImages[equipment.kind]} style={styles.machine} />
      <NavigationHeader variant="hero" title={t('dispatches.title')} />
      <View style={styles.summary}>
        <AppText role="heading" variant="title" color="onBrand">
          {formatEquipment(equipment.kind, equipment.tonnage)}
        </AppText>
        <AppText variant="bodySmall" color="onBrandSecondary" numberOfLines={1}>
          {site.name}
        </AppText>
        <StatusLine dispatch={dispatch} />
      </View>
      <View style={styles.parties}>
        <IconText icon={Building} text={lessee.companyName} {...partyProps} />
        <ArrowLeftRight size={iconSizes.badge} color={colors.onBrandSecondary} />
        <IconText icon={Truck} text={lessor.companyName} {...partyProps} />
      </View>
    </HeroHeader>
  );
}

export function DispatchHero({ dispatch, isLoading }: DispatchHeroProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsShortWindow();
  if (dispatch) return isCompact ? <CompactHero dispatch={dispatch} /> : <IllustratedHero dispatch={dispatch} />;

  const groundHeight = isLoading && !isCompact ? GROUND_HEIGHT : 0;
  return (
    <HeroHeader groundHeight={groundHeight}>
      <NavigationHeader variant="hero" title={t('dispatches.title')} />
      {isLoading && (
        <View style={[styles.skeleton, { height: GROUND_HEIGHT + (isCompact ? 0 : SUMMARY_HEIGHT) }]}>
          {(isCompact ? SKELETON_WIDTHS.slice(-1) : SKELETON_WIDTHS).map((width) => (
            <Skeleton key={width} width={width} height={22} color="onBrandFill" />
          ))}
        </View>
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  machine: { ...MACHINE_SIZE, position: 'absolute', right: spacing.xs, bottom: GROUND_HEIGHT - 8 },
  summary: {
    minHeight: SUMMARY_HEIGHT,
    paddingLeft: spacing.gutter,
    paddingRight: MACHINE_SIZE.width,
    paddingBottom: spacing.md,
  },
  skeleton: { paddingHorizontal: spacing.gutter, gap: spacing.sm },
  compactSummary: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  parties: {
    height: GROUND_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  party: { flexShrink: 1, maxWidth: '48%' },
});
