import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { RawResponse } from '../../http/raw-response.js';
import type { StatementContent } from './build-statement.js';
import { loadStatement } from './load-statements.js';
import type { StatementKey } from './schemas.js';
import { renderSpreadsheet } from './spreadsheet.js';

const SPREADSHEET_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const ID_PREFIX_LENGTH = 4;

export function renderStatementPdf({ pdfPool, clock }: AppContext, statement: StatementContent): Promise<Buffer> {
  const idPrefixes = [statement.siteId, statement.supplierId].map((id) => id.slice(0, ID_PREFIX_LENGTH));
  const documentNo = [statement.month, ...idPrefixes].join('-').toUpperCase();
  return pdfPool.renderDocument({ ...statement, docType: 'statement', documentNo, createdAt: clock.getNow() });
}

export async function exportStatementPdf(
  context: AppContext,
  user: CurrentUser,
  key: StatementKey,
): Promise<RawResponse> {
  const content = await renderStatementPdf(context, await loadStatement(context, user, key));
  return { content, contentType: 'application/pdf', fileName: `거래명세서 ${key.month}.pdf` };
}

export async function exportStatementSpreadsheet(
  context: AppContext,
  user: CurrentUser,
  key: StatementKey,
): Promise<RawResponse> {
  const content = await renderSpreadsheet(await loadStatement(context, user, key));
  return { content, contentType: SPREADSHEET_CONTENT_TYPE, fileName: `거래명세서 ${key.month}.xlsx` };
}
