import { sql, type Expression } from 'kysely';
import type { AppContext } from '../../context.js';
import { formatCapacity } from '../../domain/equipment.js';
import type { CurrentUser } from '../../http/authentication.js';
import { createPage, selectPageRows, type Page } from '../../http/pagination.js';
import { getDispatchAccess, type DispatchRow } from './access.js';
import type { DispatchListQuery, DispatchSummary } from './schemas.js';

/** Lists the caller's dispatches on both sides, newest first. */
export async function listDispatches(
  { db }: AppContext,
  user: CurrentUser,
  { status, ...pageQuery }: DispatchListQuery,
): Promise<Page<DispatchSummary>> {
  const selectSidePage = (party: { supplierId: string } | { requesterCompanyId: string }): Expression<DispatchRow> => {
    const sideRows = db
      .selectFrom('dispatches')
      .selectAll()
      .where((builder) => builder.and({ ...party, status }));
    return selectPageRows(sideRows, pageQuery, {
      table: 'dispatches',
      timestampColumn: 'createdAt',
      direction: 'desc',
    });
  };
  // Each side's page comes in order from its own index. With `or`, the planner sorts the caller's whole history.
  const pageRows = sql<DispatchRow>`(
    ${selectSidePage({ supplierId: user.id })} union ${selectSidePage({ requesterCompanyId: user.companyId })}
    order by created_at desc, id desc limit ${pageQuery.limit + 1}
  )`;

  const rows = await db
    .selectFrom(pageRows.as('page'))
    .selectAll('page')
    .select((builder) => {
      const terms = builder.selectFrom('dispatchTerms').whereRef('dispatchId', '=', 'page.id');
      const documents = builder.selectFrom('generatedDocs').select('id').whereRef('dispatchId', '=', 'page.id');
      return [
        terms
          .select('snapshot')
          .where('status', '=', 'agreed')
          .orderBy('revision', 'desc')
          .limit(1)
          .$asScalar()
          .$notNull()
          .as('snapshot'),
        terms.select('proposedBy').where('status', '=', 'proposed').as('proposedBy'),
        sql<boolean>`exists ${documents.where('fileKey', 'is', null)}`.as('documentsPending'),
      ];
    })
    .orderBy('page.createdAt', 'desc')
    .orderBy('page.id', 'desc')
    .execute();

  const summaries = rows.map(({ snapshot: { equipment, site, lessor, lessee }, ...dispatch }) => ({
    ...dispatch,
    sides: getDispatchAccess(user, dispatch).sides,
    kind: equipment.kind,
    capacity: formatCapacity(equipment.tonnage),
    tonnage: equipment.tonnage,
    siteName: site.name,
    supplierCompanyName: lessor.companyName,
    requesterCompanyName: lessee.companyName,
  }));
  return createPage(summaries, pageQuery.limit, ({ createdAt, id }) => [createdAt, id]);
}
