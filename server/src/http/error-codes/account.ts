export const accountErrorStatuses = {
  wrongCredentials: 401,
  phoneTaken: 409,
  emailTaken: 409,
  alreadyMember: 409,
  companyNotEmpty: 409,
  accountHasActiveDispatch: 409,
  invalidIdentifier: 422,
  contactRequired: 422,
  wrongPassword: 422,
  invalidResetCode: 422,
  invalidInvitation: 422,
  tooManyAttempts: 429,
} as const;
