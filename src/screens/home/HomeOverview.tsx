import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { kindImages } from '@/assets/images';
import { IncompleteCompanyNotice } from '@/components/account/IncompleteCompanyNotice';
import { CountCard } from '@/components/common/CountCard';
import { KIND_ROWS, type EquipmentKind } from '@/constants/equipment';
import { spacing } from '@/constants/theme';
import { useEquipmentCounts } from '@/hooks/useCatalog';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { QueuedReportsSection } from '@/screens/reports/QueuedReportsSection';
import { formatCount } from '@/utils/numbers';
import { HERO_OVERLAP, HomeHero } from './HomeHero';
import { SetupCard } from './SetupCard';
import { ShortcutGrid } from './ShortcutGrid';
import { TaskSection } from './TaskSection';

interface HomeOverviewProps {
  onSelectKind: (kind: EquipmentKind) => void;
}

/** Everything above the list. Its counts are nationwide and ignore the list's filters. */
export const HomeOverview = memo(function HomeOverview({ onSelectKind }: HomeOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useEquipmentCounts({}).data;
  const isSupplier = useCurrentUser().roles.includes('supplier');
  return (
    <>
      <HomeHero unitCount={counts?.total} />
      <View style={styles.sections}>
        {isSupplier && <SetupCard />}
        <TaskSection />
        <IncompleteCompanyNotice onEdit={() => navigation.navigate('Company')} />
        <QueuedReportsSection />
        <ShortcutGrid />
        <View style={styles.kindGrid}>
          {KIND_ROWS.map((kinds) => (
            <View key={kinds.join()} style={styles.kindRow}>
              {kinds.map((kind) => (
                <CountCard
                  key={kind}
                  tone={kind}
                  label={t(`common.kinds.${kind}`)}
                  value={formatCount(counts && (counts.byKind[kind] ?? 0))}
                  unit={counts && t('home.counterWord')}
                  image={kindImages[kind]}
                  onPress={() => onSelectKind(kind)}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  sections: { marginTop: -HERO_OVERLAP, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg, gap: spacing.md },
  kindGrid: { gap: spacing.sm },
  kindRow: { flexDirection: 'row', gap: spacing.sm },
});
