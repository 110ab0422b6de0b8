export const requestErrorStatuses = {
  requestExpired: 409,
  offerAlreadyOpen: 409,
  offerLapsed: 409,
  offerWithdrawn: 409,
  labelsNotConfirmed: 409,
  unitNotListed: 409,
  unitKindDiffers: 409,
  unitBooked: 409,
  unitOutsideRadius: 409,
  noEligibleOperator: 409,
  operatorNotEligible: 409,

  // Codes of single fields.
  hirePeriodTooLong: 422,
  radiusNotWider: 422,
  siteNotFound: 422,
} as const;
