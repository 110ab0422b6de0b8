export type BillingParams = {
  WorkReportForm: { dispatchId: string; date?: string };
  Statements: { month?: string } | undefined;
  StatementDetail: { siteId: string; supplierId: string; month: string };
};
