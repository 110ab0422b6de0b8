/** The other party's name, as seen from each side. */
export const COUNTERPARTY_FIELDS = { supplier: 'customerName', requester: 'supplierName' } as const;
