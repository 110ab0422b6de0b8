import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schema } from '@/services/apiTypes';
import {
  fetchMonthlyStatements,
  fetchStatement,
  fetchUnpaidStatements,
  markStatementPaid,
  markStatementUnpaid,
  type Statement,
  type StatementKey,
  type StatementSide,
  type StatementSummary,
} from '@/services/statementService';
import { useAction, type Action, type ActionOptions } from './useAction';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useMonthlyStatements(side: StatementSide, month: string): UseQueryResult<Schema<'MonthlyStatements'>> {
  return useQuery({
    queryKey: ['statements', 'month', side, month],
    queryFn: ({ signal }) => fetchMonthlyStatements({ side, month }, signal),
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
