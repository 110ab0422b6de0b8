import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { getMonth, listDates } from '../../domain/calendar.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { RawResponse } from '../../http/raw-response.js';
import type { MergePart } from '../../pdf/inputs.js';
import { getDispatchForUser, requireActor, requireNotCancelled, type DispatchRow } from '../dispatches/access.js';
import { renderPendingDocuments } from '../documents/render-documents.js';
import { createBundle } from '../sharing/create-bundle.js';
import { getDispatchFiles } from '../sharing/get-dispatch-files.js';
import { renderStatementPdf } from '../statements/export-statement.js';
import { loadStatements } from '../statements/load-statements.js';

/** Lists the last version of the contract for each agreed revision, because each one priced some of the days. */
function listContracts(db: Database, dispatchId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('generatedDocs')
    .innerJoin('dispatchTerms', 'dispatchTerms.id', 'generatedDocs.termsId')
    .distinctOn('revision')
    .select('generatedDocs.id')
    .where('generatedDocs.dispatchId', '=', dispatchId)
    .where('docType', '=', 'rentalContract')
    .where('dispatchTerms.status', '=', 'agreed')
    .orderBy('revision')
    .orderBy('version', 'desc')
    .execute();
}

function listReportDocuments(db: Database, dispatchId: string): Promise<{ id: string }[]> {
  return db
    .selectFrom('workReports')
    .innerJoin('generatedDocs', 'generatedDocs.workReportId', 'workReports.id')
    .distinctOn('date')
    .select('generatedDocs.id')
    .where('workReports.dispatchId', '=', dispatchId)
    .orderBy('date')
    .orderBy('generatedDocs.version', 'desc')
    .execute();
}

async function renderStatements(context: AppContext, user: CurrentUser, dispatch: DispatchRow): Promise<MergePart[]> {
  const months = [...new Set(listDates(dispatch).map(getMonth))];
  const keys = months.map((month) => ({ siteId: dispatch.siteId, supplierId: dispatch.supplierId, month }));
  const statements = await loadStatements(context, user, keys);
  const contents = await Promise.all(statements.map((statement) => renderStatementPdf(context, statement)));
  return contents.map((content) => ({ contentType: 'application/pdf', content }));
}

export async function createEvidenceBundle(
  context: AppContext,
  user: CurrentUser,
  dispatchId: string,
): Promise<RawResponse> {
  const dispatch = await getDispatchForUser(context.db, user, dispatchId);
  requireActor(dispatch, 'supplier');
  requireNotCancelled(dispatch);

  const contracts = await listContracts(context.db, dispatchId);
  const reportDocuments = await listReportDocuments(context.db, dispatchId);
  const { qualDocs } = await getDispatchFiles(context, user, dispatchId);
  const registrations = qualDocs.filter(({ docType }) => docType === 'registration');
  await renderPendingDocuments(context, dispatchId);
  return createBundle(context, user, {
    dispatchId,
    docIds: [...contracts, ...reportDocuments, ...registrations].map(({ id }) => id),
    extraParts: await renderStatements(context, user, dispatch),
    title: '대여대금 증빙 서류',
    isWatermarked: false,
  });
}
