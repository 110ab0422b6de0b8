import { createPageSchema } from '../../http/pagination.js';
import { rawResponseSchema } from '../../http/raw-response.js';
import { defineRoute, type Route } from '../../http/route.js';
import { exportStatementPdf, exportStatementSpreadsheet } from './export-statement.js';
import { getStatement } from './get-statement.js';
import { listMonthlyStatements } from './list-monthly-statements.js';
import { listUnpaidStatements } from './list-unpaid-statements.js';
import { markStatementPaid, markStatementUnpaid } from './record-payment.js';
import {
  monthlyStatementsSchema,
  monthQuerySchema,
  paymentInputSchema,
  statementKeySchema,
  statementSchema,
  statementSummarySchema,
  unpaidQuerySchema,
} from './schemas.js';

const STATEMENT_PATH = '/statements/{siteId}/{supplierId}/{month}';

export const statementRoutes: Route[] = [
  defineRoute({
    operationId: 'listMonthlyStatements',
    summary: "List one month's statements by group, largest group first, with the month's totals",
    method: 'get',
    path: '/statements',
    access: 'signedIn',
    query: monthQuerySchema,
    response: monthlyStatementsSchema,
    handler: ({ context, user, query }) => listMonthlyStatements(context, user, query),
  }),
  defineRoute({
    operationId: 'listUnpaidStatements',
    summary: 'List the statements with an outstanding amount, oldest first',
    method: 'get',
    path: '/statements/unpaid',
    access: 'signedIn',
    query: unpaidQuerySchema,
    response: createPageSchema(statementSummarySchema),
    handler: ({ context, user, query }) => listUnpaidStatements(context, user, query),
  }),
  defineRoute({
    operationId: 'getStatement',
    summary: 'Get the statement of one site, supplier and month',
    method: 'get',
    path: STATEMENT_PATH,
    access: 'signedIn',
    params: statementKeySchema,
    response: statementSchema,
    handler: ({ context, user, params }) => getStatement(context, user, params),
  }),
  defineRoute({
    operationId: 'downloadStatementPdf',
    summary: 'Download a statement as a PDF',
    method: 'get',
    path: `${STATEMENT_PATH}/pdf`,
    access: 'signedIn',
    params: statementKeySchema,
    response: rawResponseSchema,
    handler: ({ context, user, params }) => exportStatementPdf(context, user, params),
  }),
  defineRoute({
    operationId: 'downloadStatementSpreadsheet',
    summary: 'Download a statement as an Excel file',
    method: 'get',
    path: `${STATEMENT_PATH}/xlsx`,
    access: 'signedIn',
    params: statementKeySchema,
    response: rawResponseSchema,
    handler: ({ context, user, params }) => exportStatementSpreadsheet(context, user, params),
  }),
  defineRoute({
    operationId: 'markStatementPaid',
    summary: "Record that a statement's current total was paid",
    method: 'put',
    path: `${STATEMENT_PATH}/payment`,
    access: ['supplier'],
    params: statementKeySchema,
    body: paymentInputSchema,
    handler: ({ context, user, params, body }) => markStatementPaid(context, user, params, body.total),
  }),
  defineRoute({
    operationId: 'markStatementUnpaid',
    summary: "Remove a statement's payment record",
    method: 'delete',
    path: `${STATEMENT_PATH}/payment`,
    access: ['supplier'],
    params: statementKeySchema,
    handler: ({ context, user, params }) => markStatementUnpaid(context, user, params),
  }),
];
