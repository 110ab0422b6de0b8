export const fileErrorStatuses = {} as const;
