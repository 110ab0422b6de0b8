export const sharingErrorStatuses = {} as const;
