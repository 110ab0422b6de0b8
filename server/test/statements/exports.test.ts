import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createAccount } from '../../dev/factories/accounts.js';
import type { DispatchFixture } from '../../dev/factories/dispatches.js';
import { createSite } from '../../dev/factories/sites.js';
import { addCalendarDays } from '../../src/domain/calendar.js';
import { readPdfText } from '../pdf/read-pdf.js';
import { setUpTestServer } from '../support/test-server.js';
import { createConfirmedReport, createRunningHire } from '../work-reports/report-requests.js';

const server = setUpTestServer();

async function exportMayStatement({ site, supplier }: DispatchFixture) {
  const path = `/statements/${site.id}/${supplier.id}/2027-05`;
  const client = server.requestAs(supplier);
  return {
    statement: (await client.get(path)).body,
    pdfText: await readPdfText((await client.get(`${path}/pdf`)).body),
    sheetRows: await readSheet((await client.get(`${path}/xlsx`).responseType('blob')).body),
  };
}

const requestArbitrary = fc.record({
  offeredRate: fc.integer({ min: 1, max: 5_000_000 }),
  overtimeRate: fc.integer({ min: 0, max: 300_000 }),
  transportFee: fc.integer({ min: 0, max: 900_000 }),
});
const dayArbitrary = fc.record({ halfDayCount: fc.integer({ min: 0, max: 2 }), halfHourCount: fc.nat(9) });

/** An independent statement of the arithmetic, in integers only. */
function computeExpectedTotal(
  request: { offeredRate: number; overtimeRate: number; transportFee: number },
  days: { halfDayCount: number; halfHourCount: number }[],
) {
  const amounts = days.flatMap(({ halfDayCount, halfHourCount }) => [
    (BigInt(request.offeredRate) * BigInt(halfDayCount)) / 2n,
    halfDayCount === 0 ? 0n : (BigInt(request.overtimeRate) * BigInt(halfHourCount)) / 2n,
  ]);
  return Number([...amounts, BigInt(request.transportFee)].reduce((sum, amount) => sum + amount + amount / 10n, 0n));
}

test('the screen, PDF and spreadsheet totals agree to the won', async () => {
  const property = fc.asyncProperty(
    requestArbitrary,
    fc.array(dayArbitrary, { minLength: 1, maxLength: 5 }),
    async (request, days) => {
      const hire = await createRunningHire(server, { request });
      for (const [index, { halfDayCount, halfHourCount }] of days.entries()) {
        await createConfirmedReport(server, hire, {
          date: addCalendarDays(hire.dispatch.startDate, index),
          dayType: ['notWorked', 'half', 'full'][halfDayCount],
          hours: halfDayCount * 4,
          overtime: halfDayCount === 0 ? 0 : halfHourCount / 2,
        });
      }

      const { statement, pdfText, sheetRows } = await exportMayStatement(hire);

      const expectedTotal = computeExpectedTotal(request, days);
      expect(statement.totals.total).toBe(expectedTotal);
      expect(pdfText).toMatch(new RegExp(`포함\\)\\s*${expectedTotal.toLocaleString('en-US')}\\s`));
      expect(sheetRows.find(([label]) => label === '합계 (부가세 10% 포함)')?.[6]).toBe(expectedTotal);
    },
  );

  await fc.assert(property, { seed: 20270520, numRuns: 15 });
});

test('a site name that looks like a formula stays text in the spreadsheet', async () => {
  const requester = await createAccount(server.context, { roles: ['requester'] });
  const site = await createSite(server.context, requester, { name: '=1+1' });
  const hire = await createRunningHire(server, { requester, site });
  await createConfirmedReport(server, hire, {});

  const { sheetRows } = await exportMayStatement(hire);

  expect(sheetRows.find(([label]) => label === '현장명')?.[1]).toBe('=1+1');
});
