import type { AppContext } from '../../context.js';
import type { GeneratedDocType, MaskStatus, SubjectType } from '../../db/generated/schema.js';
import { qualDocTypeSchema, type QualDocType } from '../../domain/equipment.js';
import { createNotFoundError } from '../../http/api-error.js';
import {
  getSharedDispatch,
  requireMaskingComplete,
  requireQualDocAccess,
  type SharedDispatch,
  type Viewer,
} from './access.js';

interface PinnedQualDoc {
  id: string;
  subjectType: SubjectType;
  subjectId: string;
  docType: QualDocType;
  expiresOn: string | null;
  fileKey: string;
  maskStatus: MaskStatus;
}

interface GeneratedDoc {
  id: string;
  docType: GeneratedDocType;
  version: number;
  /** Null until the PDF has been rendered. */
  fileKey: string | null;
}

export type SelectedDocument = PinnedQualDoc | GeneratedDoc;

export interface Selection {
  dispatch: SharedDispatch;
  documents: SelectedDocument[];
}

export function isQualDoc(document: SelectedDocument): document is PinnedQualDoc {
  return qualDocTypeSchema.safeParse(document.docType).success;
}

/** Leaves out a document that was retired before its review, because its owner can no longer release it. */
export function listPinnedQualDocs({ db }: AppContext, dispatchId: string): Promise<PinnedQualDoc[]> {
  return db
    .selectFrom('pinnedQualDocs')
    .innerJoin('qualDocs', 'qualDocs.id', 'pinnedQualDocs.qualDocId')
    .innerJoin('files', 'files.key', 'qualDocs.fileKey')
    .select(['qualDocs.id', 'subjectType', 'subjectId', 'docType', 'expiresOn', 'fileKey', 'maskStatus'])
    .where('dispatchId', '=', dispatchId)
    .where((builder) => builder('retiredAt', 'is', null).or('maskStatus', '<>', 'needsReview'))
    .orderBy('docType')
    .orderBy('uploadedAt', 'desc')
    .execute();
}

/** Returns the documents in the order of `docIds`, or throws if `viewer` may not share one of them now. */
export async function selectDocuments(
  context: AppContext,
  viewer: Viewer,
  { dispatchId, docIds }: { dispatchId: string; docIds: string[] },
): Promise<Selection> {
  const dispatch = await getSharedDispatch(context, viewer, dispatchId);
  const generatedDocs = await context.db
    .selectFrom('generatedDocs')
    .select(['id', 'docType', 'version', 'fileKey'])
    .where('dispatchId', '=', dispatchId)
    .execute();
  const candidates = [...(await listPinnedQualDocs(context, dispatchId)), ...generatedDocs];

  const documents = docIds.map((docId) => {
    const document = candidates.find(({ id }) => id === docId);
    if (!document) throw createNotFoundError('Document', docId);
    return document;
  });
  for (const qualDoc of documents.filter(isQualDoc)) {
    requireQualDocAccess(context, dispatch);
    requireMaskingComplete(qualDoc);
  }
  return { dispatch, documents };
}
