import type { Database } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { CurrentUser } from '../../http/authentication.js';
import {
  getDispatchForUser,
  isDispatchParty,
  lockDispatchForUser,
  requireNotCancelled,
  type AccessibleDispatch,
} from '../dispatches/access.js';
import { loadDocuments, type LoadedDocument } from './load-documents.js';

export interface AccessibleDocument {
  dispatch: AccessibleDispatch;
  document: LoadedDocument;
  /** Every version of the document, newest first. */
  versions: LoadedDocument[];
}

async function loadDocumentForUser(
  db: Database,
  user: CurrentUser,
  documentId: string,
  loadDispatch: typeof getDispatchForUser,
): Promise<AccessibleDocument> {
  const series = await db
    .selectFrom('generatedDocs')
    .innerJoin('dispatches', 'dispatches.id', 'generatedDocs.dispatchId')
    .select(['dispatchId', 'docType', 'workReportId'])
    .where('generatedDocs.id', '=', documentId)
    .where(isDispatchParty(user))
    .executeTakeFirst();
  if (!series) throw createNotFoundError('Document', documentId);

  const dispatch = await loadDispatch(db, user, series.dispatchId);
  const versions = await loadDocuments(db, series);
  const document = versions.find(({ id }) => id === documentId);
  if (!document) throw createNotFoundError('Document', documentId);
  return { dispatch, document, versions };
}

/** Throws 404 unless `user` is a party to the document's dispatch. */
export function getDocumentForUser(db: Database, user: CurrentUser, documentId: string): Promise<AccessibleDocument> {
  return loadDocumentForUser(db, user, documentId, getDispatchForUser);
}

/** Like `getDocumentForUser`, but reads the document after locking its dispatch. */
export function lockDocumentForUser(
  transaction: Database,
  user: CurrentUser,
  documentId: string,
): Promise<AccessibleDocument> {
  return loadDocumentForUser(transaction, user, documentId, lockDispatchForUser);
}

/** Throws 409 unless the document is the version in force, on a dispatch that is not cancelled. */
export function requireDocumentInForce({ dispatch, document }: AccessibleDocument): void {
  requireNotCancelled(dispatch);
  if (document.standing === 'proposed') {
    throw new ApiError('revisionPending', `Version ${document.version} lacks the other side's signature.`);
  }
  if (document.standing !== 'current') {
    throw new ApiError('staleVersion', `Version ${document.version} is ${document.standing}.`);
  }
}
