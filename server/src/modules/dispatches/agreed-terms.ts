import type { Database } from '../../db/database.js';
import type { TermsSnapshot } from '../../domain/terms.js';

export interface AgreedTerms {
  id: string;
  revision: number;
  effectiveFrom: string;
  snapshot: TermsSnapshot;
}

/** Returns each dispatch's agreed terms in ascending order of revision. */
export async function listAgreedTerms(db: Database, dispatchIds: string[]): Promise<Map<string, AgreedTerms[]>> {
  const rows = await db
    .selectFrom('dispatchTerms')
    .select(['id', 'dispatchId', 'revision', 'effectiveFrom', 'snapshot'])
    .where((builder) => builder('dispatchId', '=', builder.fn.any(builder.val(dispatchIds))))
    .where('status', '=', 'agreed')
    .orderBy('revision')
    .execute();
  const termsByDispatchId = new Map<string, AgreedTerms[]>(dispatchIds.map((dispatchId) => [dispatchId, []]));
  for (const { dispatchId, ...terms } of rows) termsByDispatchId.get(dispatchId)?.push(terms);
  return termsByDispatchId;
}

/** Returns the highest revision that is effective on the report's date. */
export function getTermsOfReport(
  termsByDispatchId: Map<string, AgreedTerms[]>,
  { dispatchId, date }: { dispatchId: string; date: string },
): AgreedTerms {
  const terms = termsByDispatchId.get(dispatchId)?.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  if (!terms) throw new Error(`Dispatch ${dispatchId} has no agreed terms that are effective on ${date}`);
  return terms;
}

/** Returns the latest agreed revision. */
export function getCurrentTerms(db: Database, dispatchId: string): Promise<AgreedTerms> {
  return db
    .selectFrom('dispatchTerms')
    .select(['id', 'revision', 'effectiveFrom', 'snapshot'])
    .where('dispatchId', '=', dispatchId)
    .where('status', '=', 'agreed')
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
}
