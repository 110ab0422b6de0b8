export type DispatchesParams = {
  DispatchDetail: { dispatchId: string; tab?: 'overview' | 'documents' | 'reports' };
  DocumentViewer: { documentId: string };
};
