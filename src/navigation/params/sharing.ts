export type SharingParams = {
  FileViewer: {
    path: string;
    title: string;
    /** Set when the PDF holds a dispatch's qualification documents, whose sharing goes into the share log. */
    qualDocs?: { dispatchId: string; subjectType: 'equipment' | 'operator' };
  };
};
