export const browseErrorStatuses = {} as const;
