export type BillingParams = {
  WorkReportForm: { dispatchId: string; date?: string };
  WorkPhoto: { fileKey: string };
  Statements: { month?: string } | undefined;
  StatementDetail: { siteId: string; supplierId: string; month: string };
};
