import type { QualDocGroup } from '@/services/sharingService';

export type SharingParams = {
  FileViewer: {
    path: string;
    title: string;
    /** Shown under the title, and appended to the file's name. */
    subtitle?: string;
    /** Set when the PDF holds a dispatch's qualification documents, whose sharing goes into the share log. */
    qualDocs?: { dispatchId: string; group: QualDocGroup };
  };
};
