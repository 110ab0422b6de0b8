/** The bounds that the app's controls need before a request is sent. They are copied to the app by `npm run generate`. */
export const LIMITS = {
  maxReportHours: 16,
  maxReportOvertime: 12,
  maxReportDescriptionLength: 1000,
} as const;
