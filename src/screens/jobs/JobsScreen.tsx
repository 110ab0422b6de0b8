import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs, type Segment } from '@/components/common/SegmentedTabs';
import { TitleHeader } from '@/components/common/TitleHeader';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOpenOfferCount } from '@/hooks/useOffers';
import type { TabScreenProps } from '@/navigation/types';
import { DispatchList } from '@/screens/dispatches/DispatchList';
import { OfferList } from '@/screens/offers/OfferList';
import { RequestList } from '@/screens/requests/RequestList';

const SEGMENT_LISTS = { requests: RequestList, offers: OfferList, dispatches: DispatchList };
type SegmentName = keyof typeof SEGMENT_LISTS;

export function JobsScreen({ navigation, route }: TabScreenProps<'Jobs'>): ReactElement {
  const { t } = useTranslation();
  const { roles } = useCurrentUser();
  const isSupplier = roles.includes('supplier');
  const openOfferCount = useOpenOfferCount({ enabled: isSupplier });

  const names: SegmentName[] = [];
  if (roles.includes('requester')) names.push('requests');
  if (isSupplier) names.push('offers');
  names.push('dispatches');
  const selectedName = names.find((name) => name === route.params?.segment) ?? names[0] ?? 'dispatches';
  const segments: Segment<SegmentName>[] = names.map((name) => ({
    value: name,
    label: t(`requests.segments.${name}`),
    count: name === 'offers' ? openOfferCount : undefined,
  }));
  const SelectedList = SEGMENT_LISTS[selectedName];

  return (
    <Screen>
      <TitleHeader
        title={t('account.tabs.Jobs')}
        trailing={
          <ActionButton
            variant="text"
            size="small"
            icon={ReceiptText}
            label={t('requests.statements')}
            onPress={() => navigation.navigate('Statements')}
            style={styles.statementsButton}
          />
        }
      />
      {segments.length > 1 && (
        <SegmentedTabs
          segments={segments}
          value={selectedName}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      )}
      <SelectedList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statementsButton: { marginRight: -spacing.md },
});
