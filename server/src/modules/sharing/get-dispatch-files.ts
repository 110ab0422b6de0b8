import type { AppContext } from '../../context.js';
import { getQualDocAccess, getSharedDispatch, type Viewer } from './access.js';
import type { DispatchFiles } from './schemas.js';
import { listPinnedQualDocs } from './select-documents.js';

export async function getDispatchFiles(
  context: AppContext,
  viewer: Viewer,
  dispatchId: string,
): Promise<DispatchFiles> {
  const dispatch = await getSharedDispatch(context, viewer, dispatchId);
  const qualDocAccess = getQualDocAccess(context, dispatch);
  const qualDocs = qualDocAccess === 'open' ? await listPinnedQualDocs(context, dispatchId) : [];
  const jobDocs = await context.db
    .selectFrom('generatedDocs')
    .select('id')
    .where('dispatchId', '=', dispatchId)
    .where('docType', '!=', 'workReport')
    .where('standing', '=', 'current')
    .orderBy('docType')
    .execute();
  const allowedActions: DispatchFiles['allowedActions'] = [];
  if (dispatch.status !== 'cancelled') allowedActions.push('share');
  if (dispatch.supplierId === viewer.id) allowedActions.push('listDownloads');

  return {
    qualDocAccess,
    qualDocs: qualDocs.map((qualDoc) => ({
      ...qualDoc,
      needsReview: qualDoc.maskStatus === 'needsReview',
      isFormerOperator: qualDoc.subjectType === 'operator' && qualDoc.subjectId !== dispatch.operatorId,
    })),
    jobDocIds: jobDocs.map(({ id }) => id),
    allowedActions,
  };
}
