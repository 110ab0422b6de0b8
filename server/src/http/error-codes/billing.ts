export const billingErrorStatuses = {} as const;
