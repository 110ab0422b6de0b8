import { defineRoute, idParamsSchema, type Route } from '../../http/route.js';
import { listWorkReports } from './list-reports.js';
import { confirmWorkReports, returnWorkReport } from './review-reports.js';
import {
  confirmationInputSchema,
  returnInputSchema,
  workReportInputSchema,
  workReportListSchema,
  workReportSchema,
} from './schemas.js';
import { submitWorkReport } from './submit-report.js';

export const workReportRoutes: Route[] = [
  defineRoute({
    operationId: 'listWorkReports',
    summary: "List a dispatch's work reports",
    method: 'get',
    path: '/dispatches/{id}/work-reports',
    access: 'signedIn',
    params: idParamsSchema,
    response: workReportListSchema,
    handler: ({ context, user, params }) => listWorkReports(context, user, params.id),
  }),
  defineRoute({
    operationId: 'submitWorkReport',
    summary: 'Submit or correct the work report of one day',
    method: 'post',
    path: '/dispatches/{id}/work-reports',
    access: ['supplier'],
    // A report that was queued offline can be replayed at any later time.
    idempotency: 'permanent',
    params: idParamsSchema,
    body: workReportInputSchema,
    response: workReportSchema,
    status: 201,
    handler: ({ context, user, params, body }) => submitWorkReport(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'confirmWorkReports',
    summary: 'Confirm one or more work reports, which locks and bills them',
    method: 'post',
    path: '/dispatches/{id}/work-reports/confirm',
    access: ['requester'],
    params: idParamsSchema,
    body: confirmationInputSchema,
    handler: ({ context, user, params, body }) => confirmWorkReports(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'returnWorkReport',
    summary: 'Return a work report to the supplier with a reason',
    method: 'post',
    path: '/work-reports/{id}/return',
    access: ['requester'],
    params: idParamsSchema,
    body: returnInputSchema,
    response: workReportSchema,
    handler: ({ context, user, params, body }) => returnWorkReport(context, user, params.id, body),
  }),
];
