import { api } from './api';
import type { Page, RequestQuery, Schema } from './apiTypes';

export type Statement = Schema<'Statement'>;
export type StatementSummary = Schema<'StatementSummary'>;
export type StatementKey = Pick<Statement, 'siteId' | 'supplierId' | 'month'>;
export type StatementGrouping = Schema<'MonthlyStatements'>['groupBy'];
export type StatementSide = RequestQuery<'/statements'>['side'];

export function fetchMonthlyStatements(
  query: RequestQuery<'/statements'>,
  signal: AbortSignal,
): Promise<Schema<'MonthlyStatements'>> {
  return api.get('/statements', { query, signal });
}

export function fetchUnpaidStatements(
  query: RequestQuery<'/statements/unpaid'>,
  signal: AbortSignal,
): Promise<Page<StatementSummary>> {
  return api.get('/statements/unpaid', { query, signal });
}

export function fetchStatement(key: StatementKey, signal: AbortSignal): Promise<Statement> {
  return api.get('/statements/{siteId}/{supplierId}/{month}', { path: key, signal });
}

export function markStatementPaid(key: StatementKey, total: number): Promise<void> {
  return api.put('/statements/{siteId}/{supplierId}/{month}/payment', { path: key, body: { total } });
}

export function markStatementUnpaid(key: StatementKey): Promise<void> {
  return api.delete('/statements/{siteId}/{supplierId}/{month}/payment', { path: key });
}
