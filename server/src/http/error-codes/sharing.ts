export const sharingErrorStatuses = {
  fileNeedsReview: 403,
  qualDocAccessEnded: 403,
  documentNotRendered: 409,
} as const;
