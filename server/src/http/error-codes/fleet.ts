export const fleetErrorStatuses = {
  equipmentBooked: 409,
  operatorBooked: 409,
  usedByActiveDispatch: 409,
  plateNoTaken: 409,

  invalidPlateNo: 422,
  consentRequired: 422,
  uploadUnavailable: 422,
} as const;
