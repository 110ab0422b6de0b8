export type RequestsParams = {
  NewRequest: { equipmentId?: string; sourceRequestId?: string } | undefined;
  RequestDetail: { requestId: string; equipmentId?: string };
  OfferDetail: { offerId: string };
};
