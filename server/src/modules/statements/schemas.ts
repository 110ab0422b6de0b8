import { z } from 'zod';
import { equipmentKindSchema } from '../../domain/equipment.js';
import { dispatchSideSchema } from '../../domain/roles.js';
import { monthSchema } from '../../http/input-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { dayTypeSchema } from '../work-reports/schemas.js';

export const statementKeySchema = z.object({ siteId: z.uuid(), supplierId: z.uuid(), month: monthSchema });
export type StatementKey = z.infer<typeof statementKeySchema>;

/** Half the usual page, because each statement is priced from its reports. It still fills three screens of a phone. */
const MONTH_PAGE_SIZE = 15;

const groupingSchema = z.enum(['site', 'counterparty']);

export const monthQuerySchema = pageQuerySchema.extend({
  side: dispatchSideSchema,
  month: monthSchema,
  groupBy: groupingSchema.default('site'),
  limit: pageQuerySchema.shape.limit.unwrap().default(MONTH_PAGE_SIZE),
});
export type MonthQuery = z.infer<typeof monthQuerySchema>;

export const unpaidQuerySchema = pageQuerySchema.extend({ side: dispatchSideSchema });
export type UnpaidQuery = z.infer<typeof unpaidQuerySchema>;

export const paymentInputSchema = z.object({
  total: z.int().min(1).meta({ description: 'The statement total that the supplier saw.' }),
});

const totalsSchema = z.object({ amount: z.int(), vat: z.int(), total: z.int() });

export const statementSummarySchema = z
  .object({
    siteId: z.uuid(),
    supplierId: z.uuid(),
    month: z.string(),
    siteName: z.string(),
    supplierName: z.string(),
    customerName: z.string(),
    dayCounts: z.object({ full: z.int(), half: z.int(), notWorked: z.int() }),
    overtimeHours: z.number(),
    unconfirmedCount: z.int(),
    totals: totalsSchema,
    paidAmount: z.int(),
    outstandingAmount: z.int(),
    dueDate: z.iso.date().nullable(),
    status: z.enum(['nothingBilled', 'unpaid', 'overdue', 'paid']),
  })
  .meta({ id: 'StatementSummary' });
export type StatementSummary = z.infer<typeof statementSummarySchema>;

const groupedStatementSchema = z
  .object({ ...statementSummarySchema.shape, groupId: z.uuid(), groupTotal: z.int() })
  .meta({ id: 'GroupedStatement' });

export const monthlyStatementsSchema = createPageSchema(groupedStatementSchema)
  .extend({ groupBy: groupingSchema, totals: totalsSchema, outstandingAmount: z.int() })
  .meta({ id: 'MonthlyStatements', description: 'Each total covers the whole month, not only the page.' });
export type MonthlyStatements = z.infer<typeof monthlyStatementsSchema>;

const workShape = { date: z.iso.date(), kind: equipmentKindSchema, plateNo: z.string() };

export const statementSchema = z
  .object({
    ...statementSummarySchema.shape,
    rows: z.array(
      z.object({
        ...workShape,
        item: z.enum([...dayTypeSchema.options, 'overtime', 'transport']),
        hours: z.number().nullable(),
        unitPrice: z.int(),
        amount: z.int(),
        vat: z.int(),
      }),
    ),
    unconfirmedReports: z.array(
      z.object({ ...workShape, dispatchId: z.uuid(), dayType: dayTypeSchema, hours: z.number(), overtime: z.number() }),
    ),
    allowedActions: z.array(z.enum(['markPaid', 'markUnpaid'])),
  })
  .meta({ id: 'Statement' });
export type Statement = z.infer<typeof statementSchema>;
