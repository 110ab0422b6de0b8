export const billingErrorStatuses = {
  reportExists: 409,
  dateOutsideHire: 422,
  photoUnavailable: 422,
  hoursOnUnworkedDay: 422,
} as const;
