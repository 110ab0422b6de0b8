import { describe, expect, test } from 'vitest';
import { A4, CONTENT } from '../../src/pdf/layout/page.js';
import { mergeDocuments, renderDocument } from '../../src/pdf/pdf-worker.js';
import { readPdfPages, readPdfText } from './read-pdf.js';
import {
  CONTRACT,
  createJpeg,
  overrideTerms,
  REAL_NAME_CARD,
  SIGNALMAN_FORM,
  STATEMENT,
  WORK_PLAN,
  WORK_REPORT,
} from './sample-inputs.js';

const RARE_NAME = '南宮똠쀍 Nguyễn';

function renderContractWithNotes(notes: string) {
  return renderDocument(overrideTerms(CONTRACT, { hire: { notes } }));
}

describe('layout', () => {
  test('continues a note over several pages without losing a line', async () => {
    const lines = Array.from({ length: 150 }, (_, lineIndex) => `특약${lineIndex}호`);
    const text = await readPdfText(await renderContractWithNotes(lines.join('\n')));
    expect(text.match(/특약\d+호/g)).toEqual(lines);
  });

  test('keeps a word wider than its cell inside the margins', async () => {
    const pages = await readPdfPages(await renderContractWithNotes('가나다W'.repeat(1500)));
    const boxes = pages.flatMap((page) => page.textBoxes);
    expect(Math.max(...boxes.map((box) => box.right))).toBeLessThanOrEqual(A4.width - CONTENT.left + 0.1);
    expect(Math.min(...boxes.map((box) => box.baseline))).toBeGreaterThan(20);
  });

  test('repeats the column titles on each page of a long table', async () => {
    const rows = Array.from({ length: 20 }, () => STATEMENT.rows).flat();
    const pages = await readPdfPages(await renderDocument({ ...STATEMENT, rows }));
    expect(pages[1]?.text).toMatch(/^작업일 기종 등록번호/);
  });

  test.each([18, 19, 20, 21])("keeps a statement's totals with the last of its %i rows", async (rowCount) => {
    const pages = await readPdfPages(
      await renderDocument({ ...STATEMENT, rows: Array(rowCount).fill(STATEMENT.rows[0]) }),
    );

    expect(pages.filter(({ text }) => /75,000 소계.*합계 \(부가세/.test(text))).toHaveLength(1);
  });

  test('numbers every page', async () => {
    const pages = await readPdfPages(await renderDocument(CONTRACT));
    expect(pages.map((page) => page.text.slice(-5))).toEqual(['1 / 2', '2 / 2']);
  });

  test('gives the same bytes for the same input', async () => {
    expect(await renderDocument(CONTRACT)).toEqual(await renderDocument(CONTRACT));
  });
});

describe('characters', () => {
  test.each([CONTRACT, WORK_PLAN, REAL_NAME_CARD, WORK_REPORT, SIGNALMAN_FORM])(
    'prints Hanja and rare syllables in $docType',
    async (input) => {
      expect(await readPdfText(await renderDocument(overrideTerms(input, { site: { name: RARE_NAME } })))).toContain(
        RARE_NAME,
      );
    },
  );

  test('prints Hanja and rare syllables in the statement', async () => {
    expect(await readPdfText(await renderDocument({ ...STATEMENT, siteName: RARE_NAME }))).toContain(RARE_NAME);
  });

  test('prints PDF operators and markup as text', async () => {
    const notes = ') Tj ET \\051 <b>{{title}}</b> endstream %%EOF';

    expect(await readPdfText(await renderContractWithNotes(notes))).toContain(notes);
  });

  test('composes decomposed Hangul', async () => {
    expect(await readPdfText(await renderContractWithNotes('살수차 대기'.normalize('NFD')))).toContain('살수차 대기');
  });

  test('drops emoji and marks other characters that the font lacks', async () => {
    expect(await readPdfText(await renderContractWithNotes('안전👍🏻제일 ก'))).toContain('안전제일 □');
  });
});

describe('merging', () => {
  async function mergeCardAndJpeg(watermark: Parameters<typeof mergeDocuments>[0]['watermark']) {
    const parts = [
      { contentType: 'application/pdf', content: await renderDocument(REAL_NAME_CARD) },
      { contentType: 'image/jpeg', content: await createJpeg() },
    ] as const;
    return readPdfPages(await mergeDocuments({ title: '서류', parts: [...parts], watermark }));
  }

  test('keeps the parts in order, with a page for each image', async () => {
    expect(await mergeCardAndJpeg(null)).toMatchObject([
      { text: expect.stringContaining('장비 실명제 카드') },
      { text: '', imageCount: 1 },
    ]);
  });

  test('prints the watermark, with Hanja and rare syllables, on every page', async () => {
    const pages = await mergeCardAndJpeg({ companyName: '南宮똠방건설', siteName: '판교 현장', date: '2027-06-10' });
    const expectedPage = { text: expect.stringContaining('南宮똠방건설 제출용 판교 현장 · 2027. 6. 10.') };
    expect(pages).toMatchObject([expectedPage, expectedPage]);
  });
});
