export const dispatchErrorStatuses = {
  dispatchAlreadyStarted: 409,
  dispatchNotStarted: 409,
  revisionPending: 409,
  revisionOutdated: 409,
  documentNotReady: 409,
  workDetailsRequired: 409,
  noApprover: 409,
  noChanges: 422,
  startDateLocked: 422,
  excludesReportedWork: 422,
  noUnreportedDays: 422,
  replacementNotEligible: 422,
} as const;
