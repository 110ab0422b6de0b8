export const dispatchErrorStatuses = {} as const;
