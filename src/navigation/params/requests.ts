export type RequestsParams = {
  NewRequest: { equipmentId?: string; sourceRequestId?: string } | undefined;
  RequestDetail: { requestId: string };
  OfferDetail: { offerId: string };
};
