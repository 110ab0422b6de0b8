import type { Schema } from '@/services/apiTypes';

export type DispatchTab = 'overview' | 'documents' | 'reports';
export type RevisionKind = 'terms' | 'extension' | 'operator';

export type DispatchesParams = {
  DispatchDetail: {
    dispatchId: string;
    tab?: DispatchTab;
    /** Moves the payment guarantee to the top of the overview, for the task that is about it. */
    isGuaranteeFirst?: boolean;
  };
  DocumentViewer: { documentId: string };
  /** With `editedDocType`, the form was opened from that document, and saving opens its new version. */
  WorkDetailsForm: { dispatchId: string; editedDocType?: Schema<'GeneratedDocType'> };
  RevisionForm: { dispatchId: string; kind: RevisionKind; editedDocType?: Schema<'GeneratedDocType'> };
};
