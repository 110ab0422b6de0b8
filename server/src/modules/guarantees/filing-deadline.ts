import type { Database } from '../../db/database.js';
import { addCalendarDays, countDaysBetween, getSeoulDate, getSeoulInstant } from '../../domain/calendar.js';
import type { EquipmentKind } from '../../domain/equipment.js';
import type { GuaranteeType } from '../../domain/terms.js';

/** 건설산업기본법 시행규칙 제34조의4: the contract goes to the guarantor within this many days of its date. */
const FILING_PERIOD_DAYS = 15;

/** An aerial lift truck is a motor vehicle, not construction machinery, so the guarantee does not cover it. */
export const UNCOVERED_KIND: EquipmentKind = 'aerial';
export const TYPES_WITH_GUARANTOR: GuaranteeType[] = ['perSite', 'perContract', 'unknown'];

interface FilingDeadline {
  deadline: string;
  daysLeft: number;
}

interface OpenFiling extends FilingDeadline {
  dispatchId: string;
  siteName: string;
  kind: EquipmentKind;
  tonnage: number;
}

export function getFilingDeadline(contractedAt: Date, today: string): FilingDeadline {
  const deadline = addCalendarDays(getSeoulDate(contractedAt), FILING_PERIOD_DAYS);
  return { deadline, daysLeft: countDaysBetween(today, deadline) };
}

/** Lists the supplier's contracts that are not filed and can still be filed in time, most urgent first. */
export async function listOpenFilingDeadlines(db: Database, supplierId: string, today: string): Promise<OpenFiling[]> {
  const earliestContractTime = getSeoulInstant(addCalendarDays(today, -FILING_PERIOD_DAYS), '00:00');
  const rows = await db
    .selectFrom('dispatches')
    .innerJoin('sites', 'sites.id', 'dispatches.siteId')
    .innerJoin('equipment', 'equipment.id', 'dispatches.equipmentId')
    .leftJoin('guaranteeFilings', 'guaranteeFilings.dispatchId', 'dispatches.id')
    .select(['dispatches.id as dispatchId', 'dispatches.createdAt', 'sites.name as siteName', 'kind', 'tonnage'])
    .where('supplierId', '=', supplierId)
    .where('dispatches.createdAt', '>=', earliestContractTime)
    .where('status', '<>', 'cancelled')
    .where('kind', '<>', UNCOVERED_KIND)
    .where('guaranteeType', 'in', TYPES_WITH_GUARANTOR)
    .where('filedOn', 'is', null)
    .orderBy('dispatches.createdAt')
    .execute();
  return rows.map(({ createdAt, ...row }) => ({ ...row, ...getFilingDeadline(createdAt, today) }));
}
