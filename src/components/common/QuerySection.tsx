import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineError } from './InlineError';
import { SectionHeader } from './SectionHeader';
import { Skeleton } from './Skeleton';
import { radii, spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';

const SKELETON_HEIGHT = 72;

interface QuerySectionProps<Data> {
  title: string;
  detail?: string;
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** A titled section that loads on its own. Its failure takes one row, because several sections share the screen. */
export function QuerySection<Data>({ title, detail, query, children }: QuerySectionProps<Data>): ReactElement {
  const getErrorMessage = useErrorMessage();
  const { data, error } = query;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      {data !== undefined && children(data)}
      {data === undefined && !error && <Skeleton height={SKELETON_HEIGHT} radius={radii.card} />}
      {error && <InlineError message={getErrorMessage(error)} onRetry={() => void query.refetch()} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
