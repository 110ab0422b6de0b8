import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { InlineQueryPlaceholder } from './InlineQueryPlaceholder';
import type { QueryState } from './queryState';
import { SectionHeader } from './SectionHeader';

const SKELETON_HEIGHT = 72;

interface QuerySectionProps<Data> {
  title: string;
  detail?: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A titled section that loads on its own. After a failed refetch it keeps its data, under the screen's banner. */
export function QuerySection<Data>({ title, detail, query, children }: QuerySectionProps<Data>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      {query.data === undefined ? (
        <InlineQueryPlaceholder query={query} height={SKELETON_HEIGHT} />
      ) : (
        children(query.data)
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
