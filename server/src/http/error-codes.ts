/** The HTTP status of each error code. The codes are stable: the app maps each to the user's words. */
export const ERROR_STATUSES = {
  // Any operation.
  malformedRequest: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  invalidTransition: 409,
  staleVersion: 409,
  idempotencyKeyReused: 409,
  validationFailed: 422,
  mailLimitReached: 429,
  tooManyRequests: 429,
  internalError: 500,
  serviceUnavailable: 503,

  // Single fields of any form.
  required: 422,
  invalid: 422,
  tooShort: 422,
  tooLong: 422,
  tooSmall: 422,
  tooLarge: 422,
  invalidPhone: 422,
  invalidEmail: 422,
  invalidBizRegNo: 422,
  invalidCapacity: 422,
  outsideKorea: 422,
  endBeforeStart: 422,
  dateInPast: 422,
  dateInFuture: 422,

  // Accounts and companies.
  wrongCredentials: 401,
  phoneTaken: 409,
  emailTaken: 409,
  alreadyMember: 409,
  companyNotEmpty: 409,
  accountHasActiveDispatch: 409,
  accountHasReportsToConfirm: 409,
  invalidIdentifier: 422,
  contactRequired: 422,
  wrongPassword: 422,
  invalidResetCode: 422,
  invalidInvitation: 422,
  tooManyAttempts: 429,

  // Sites.
  siteHasActiveDispatches: 409,

  // Uploads.
  fileContentDeleted: 410,
  fileTooLarge: 413,
  tooManyPages: 413,
  tooManyPixels: 413,
  unsupportedFileType: 415,
  unreadableFile: 422,
  passwordProtectedPdf: 422,
  maskingBusy: 503,

  // Units, operators and qualification documents.
  equipmentBooked: 409,
  operatorBooked: 409,
  usedByActiveDispatch: 409,
  plateNoTaken: 409,
  invalidPlateNo: 422,
  consentRequired: 422,
  uploadUnavailable: 422,

  // Requests and offers.
  bizRegNoRequired: 409,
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
  hirePeriodTooLong: 422,
  radiusNotWider: 422,
  siteNotFound: 422,

  // Dispatches, revisions and approval.
  dispatchAlreadyStarted: 409,
  dispatchNotStarted: 409,
  revisionPending: 409,
  revisionOutdated: 409,
  transportLocked: 409,
  documentNotReady: 409,
  workDetailsRequired: 409,
  noApprover: 409,
  noChanges: 422,
  startDateLocked: 422,
  excludesReportedWork: 422,
  noUnreportedDays: 422,
  replacementNotEligible: 422,

  // Downloads and sharing.
  fileNeedsReview: 403,
  qualDocAccessEnded: 403,
  documentNotRendered: 409,

  // Work reports.
  reportExists: 409,
  dateOutsideHire: 422,
  photoUnavailable: 422,
  hoursOnUnworkedDay: 422,
} as const;
