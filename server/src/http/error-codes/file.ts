export const fileErrorStatuses = {
  fileContentDeleted: 410,
  fileTooLarge: 413,
  tooManyPages: 413,
  tooManyPixels: 413,
  unsupportedFileType: 415,
  unreadableFile: 422,
  passwordProtectedPdf: 422,
  maskingBusy: 503,
} as const;
