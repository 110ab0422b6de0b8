export const fleetErrorStatuses = {} as const;
