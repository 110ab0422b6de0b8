export const browseErrorStatuses = {
  siteHasActiveDispatches: 409,
} as const;
