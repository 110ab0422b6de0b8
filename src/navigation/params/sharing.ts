export type SharingParams = {
  FileViewer: { path: string; title: string };
};
