import type { Selectable } from 'kysely';
import type { AppContext } from '../../src/context.js';
import type { Equipment, GeneratedDocType } from '../../src/db/generated/schema.js';
import { approveDocument } from '../../src/modules/documents/decide-approval.js';
import { getDocument } from '../../src/modules/documents/get-document.js';
import { renderPendingDocuments } from '../../src/modules/documents/render-documents.js';
import { requestApproval } from '../../src/modules/documents/request-approval.js';
import { commitAcceptance } from '../../src/modules/offers/accept-offer.js';
import { sendOffer } from '../../src/modules/offers/send-offer.js';
import { createRequest } from '../../src/modules/requests/create-request.js';
import { candidateLabelSchema, requestInputSchema } from '../../src/modules/requests/schemas.js';
import { confirmWorkReports } from '../../src/modules/work-reports/review-reports.js';
import type { WorkReport, WorkReportInput } from '../../src/modules/work-reports/schemas.js';
import { submitWorkReport } from '../../src/modules/work-reports/submit-report.js';
import type { Account } from '../factories/accounts.js';
import type { Timeline } from './timeline.js';

interface DemoHire {
  site: { id: string };
  unit: Selectable<Equipment>;
  /** The first and last day, as offsets from today. */
  days: [number, number];
  terms?: { signalman?: boolean; notes?: string; transportFee?: number };
}

export interface DemoDispatch {
  id: string;
  supplier: Account;
}

/** The steps of a job. Each goes through the operation that the API uses, so the demo data obeys every rule. */
export class DemoSteps {
  constructor(
    readonly timeline: Timeline,
    readonly requester: Account,
    readonly approver: Account,
  ) {}

  /** Returns the request's id. */
  async createRequest(context: AppContext, { site, unit, days, terms }: DemoHire): Promise<string> {
    const input = requestInputSchema.parse({
      siteId: site.id,
      kind: unit.kind,
      capacity: unit.tonnage,
      startDate: this.timeline.getDate(days[0]),
      endDate: this.timeline.getDate(days[1]),
      hours: '08:00-17:00',
      offeredRate: unit.dailyRate,
      ...terms,
    });
    return (await createRequest(context, this.requester, input)).id;
  }

  /** Creates a request and offers it to the hire's unit. Returns the offer's id. */
  async sendOffer(context: AppContext, hire: DemoHire): Promise<string> {
    const requestId = await this.createRequest(context, hire);
    const input = { equipmentId: hire.unit.id, dailyRate: null, confirmedLabels: candidateLabelSchema.options };
    await sendOffer(context, this.requester, requestId, input);
    const offerQuery = context.db.selectFrom('offers').select('id').where('requestId', '=', requestId);
    return (await offerQuery.executeTakeFirstOrThrow()).id;
  }

  async createDispatch(dayOffset: number, supplier: Account, hire: DemoHire): Promise<DemoDispatch> {
    const offerId = await this.sendOffer(this.timeline.getContextOnDay(dayOffset, '08:42'), hire);
    const context = this.timeline.getContextOnDay(dayOffset, '09:05');
    return { id: await commitAcceptance(context, supplier, offerId, {}), supplier };
  }

  /** Requests approval of the current version, and returns the document's id. */
  async requestApproval(context: AppContext, dispatch: DemoDispatch, docType: GeneratedDocType): Promise<string> {
    await renderPendingDocuments(context, dispatch.id);
    const { id } = await context.db
      .selectFrom('generatedDocs')
      .select('id')
      .where((builder) => builder.and({ dispatchId: dispatch.id, docType, standing: 'current' }))
      .executeTakeFirstOrThrow();
    await requestApproval(context, this.requester, id);
    return id;
  }

  async approveDocument(dayOffset: number, dispatch: DemoDispatch, docType: GeneratedDocType): Promise<void> {
    const documentId = await this.requestApproval(this.timeline.getContextOnDay(dayOffset, '10:15'), dispatch, docType);
    const context = this.timeline.getContextOnDay(dayOffset, '13:40');
    const { version, sha256 } = await getDocument(context, this.approver, documentId);
    await approveDocument(context, this.approver, documentId, { version, sha256: sha256 ?? '' });
  }

  submitReport(dayOffset: number, dispatch: DemoDispatch, content: Partial<WorkReportInput>): Promise<WorkReport> {
    return submitWorkReport(this.timeline.getContextOnDay(dayOffset, '17:25'), dispatch.supplier, dispatch.id, {
      date: this.timeline.getDate(dayOffset),
      dayType: 'full',
      hours: 8,
      overtime: 0,
      description: '',
      photoKey: null,
      ...content,
    });
  }

  /** Submits and confirms one report a day, from `firstDayOffset`. */
  async confirmReports(
    firstDayOffset: number,
    dispatch: DemoDispatch,
    contents: Partial<WorkReportInput>[],
  ): Promise<void> {
    for (const [index, content] of contents.entries()) {
      const report = await this.submitReport(firstDayOffset + index, dispatch, content);
      const context = this.timeline.getContextOnDay(firstDayOffset + index, '18:10');
      await confirmWorkReports(context, this.requester, dispatch.id, { reports: [report] });
    }
  }
}
