import type { Schema } from '@/services/apiTypes';

type StatementSummary = Schema<'StatementSummary'>;

/** The name by which statements are grouped. */
type GroupField = 'siteName' | 'supplierName' | 'customerName';

export interface StatementGroup {
  name: string;
  total: number;
  statements: StatementSummary[];
}

/** Returns the groups with the largest total first. */
export function groupStatements(statements: StatementSummary[], field: GroupField): StatementGroup[] {
  const groups = new Map<string, StatementGroup>();
  for (const statement of statements) {
    const name = statement[field];
    const group = groups.get(name) ?? { name, total: 0, statements: [] };
    group.total += statement.totals.total;
    group.statements.push(statement);
    groups.set(name, group);
  }
  return [...groups.values()].sort((first, second) => second.total - first.total);
}

/** The other party's name, as seen from each side. */
export const COUNTERPARTY_FIELDS = { supplier: 'customerName', requester: 'supplierName' } as const;
