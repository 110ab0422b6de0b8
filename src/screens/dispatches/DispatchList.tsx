import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { EmptyView } from '@/components/common/EmptyView';
import { PagedList } from '@/components/common/PagedList';
import { spacing } from '@/constants/theme';
import { useDispatches } from '@/hooks/useDispatches';
import type { DispatchStatus } from '@/services/dispatchService';
import { DispatchCard } from './DispatchCard';

const STATUS_FILTERS = [undefined, 'inProgress', 'scheduled', 'completed', 'cancelled'] as const;

export function DispatchList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<DispatchStatus>();
  const query = useDispatches(status);

  const emptyView = status ? (
    <EmptyView
      illustration="documents"
      title={t('dispatches.list.noMatchTitle')}
      action={{ label: t('dispatches.list.showAll'), variant: 'outline', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyView
      illustration="documents"
      title={t('dispatches.list.emptyTitle')}
      message={t('dispatches.list.emptyMessage')}
    />
  );

  return (
    <>
      {(status || query.data?.length !== 0) && (
        <View style={styles.filters}>
          <ChipRow>
            {STATUS_FILTERS.map((filter) => (
              <Chip
                key={filter ?? 'all'}
                variant="outline"
                label={filter ? t(`dispatches.statuses.${filter}`) : t('common.all')}
                selected={filter === status}
                onPress={() => setStatus(filter)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <PagedList
        key={status}
        query={query}
        getKey={(dispatch) => dispatch.id}
        renderItem={(dispatch) => (
          <DispatchCard
            dispatch={dispatch}
            onPress={() => navigation.navigate('DispatchDetail', { dispatchId: dispatch.id })}
          />
        )}
        empty={emptyView}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { paddingTop: spacing.md } });
