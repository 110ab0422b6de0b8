import {
  partialMatchKey,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Schema } from '@/services/apiTypes';
import {
  fetchMonthlyStatements,
  fetchStatement,
  fetchUnpaidStatements,
  markStatementPaid,
  markStatementUnpaid,
  type Statement,
  type StatementGrouping,
  type StatementKey,
  type StatementSide,
  type StatementSummary,
} from '@/services/statementService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { CURSOR_PAGING, usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useMonthlyStatements(
  side: StatementSide,
  month: string,
  groupBy: StatementGrouping,
): UseInfiniteQueryResult<InfiniteData<Schema<'MonthlyStatements'>>> {
  const monthKey = ['statements', 'month', side, month];
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...monthKey, groupBy],
    queryFn: ({ pageParam, signal }) => fetchMonthlyStatements({ side, month, groupBy, cursor: pageParam }, signal),
    // The month stays on screen while its other grouping loads.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && partialMatchKey(previousQuery.queryKey, monthKey) ? previousData : undefined,
  });
}

export function useUnpaidStatements(side: StatementSide): PagedQuery<StatementSummary> {
  return usePagedQuery({
    queryKey: ['statements', 'unpaid', side],
    fetchPage: (cursor, signal) => fetchUnpaidStatements({ side, cursor }, signal),
  });
}

export function useStatement(key: StatementKey): UseQueryResult<Statement> {
  return useQuery({ queryKey: ['statements', 'detail', key], queryFn: ({ signal }) => fetchStatement(key, signal) });
}

export function useMarkStatementPaid(key: StatementKey, options: ActionOptions<void, number>): Action<number> {
  return useAction((total: number) => markStatementPaid(key, total), options);
}

export function useMarkStatementUnpaid(key: StatementKey, options: ActionOptions<void, void>): Action {
  return useAction(() => markStatementUnpaid(key), options);
}
