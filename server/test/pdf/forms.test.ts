import { describe, expect, test } from 'vitest';
import type { DocumentInput } from '../../src/pdf/inputs.js';
import { renderDocument } from '../../src/pdf/pdf-worker.js';
import { readPdfPages, readPdfText } from './read-pdf.js';
import {
  APPROVAL,
  CONTRACT,
  createJpeg,
  overrideTerms,
  REAL_NAME_CARD,
  SIGNALMAN_FORM,
  STATEMENT,
  WORK_DETAILS,
  WORK_PLAN,
  WORK_REPORT,
} from './sample-inputs.js';

async function renderText(input: DocumentInput) {
  return readPdfText(await renderDocument(input));
}

async function listMissingTexts(input: DocumentInput, expectedTexts: string[]) {
  const text = await renderText(input);
  return expectedTexts.filter((expectedText) => !text.includes(expectedText));
}

describe('rental contract', () => {
  test('states the eight statutory items', async () => {
    const items = [
      '일금 칠십오만원정 (₩750,000)',
      '2027. 6. 14. ~ 2027. 6. 18. (5일)',
      '등록번호 경기02가4817',
      '소재지 경기도 화성시 동탄산단6길 15',
      '08:00 ~ 17:00',
      '30일 이내',
      '운반비 200,000원 (임차인 부담)',
      '천재지변',
      '건설분쟁조정위원회',
    ];
    expect(await listMissingTexts(CONTRACT, items)).toEqual([]);
  });

  test('estimates the total as calendar days times the rate', async () => {
    expect(await renderText(CONTRACT)).toContain('총 금액 (예상) 일금 삼백칠십오만원정 (₩3,750,000)');
  });

  test.each([
    [110_000, '일십일만'],
    [1_151_000, '일백일십오만일천'],
  ])('spells a rate of %i with 일 before each unit, so that no digit can be inserted', async (dailyRate, words) => {
    expect(await renderText(overrideTerms(CONTRACT, { hire: { dailyRate } }))).toContain(`일금 ${words}원정`);
  });

  test('prints each signature with its Seoul time', async () => {
    const signatures = ['박성호 (전자서명) 2027. 6. 8. 09:38', '김민준 (전자서명) 2027. 6. 8. 08:10'];
    expect(await listMissingTexts(CONTRACT, signatures)).toEqual([]);
  });

  test('prints a missing signature as outstanding', async () => {
    const text = await renderText({ ...CONTRACT, signatures: { ...CONTRACT.signatures, lessor: null } });
    expect(text).toContain('서명 대기');
    expect(text).not.toContain('박성호 (전자서명)');
  });

  test('names the date from which a revision applies', async () => {
    const text = await renderText({ ...CONTRACT, version: 2, effectiveFrom: '2027-06-16' });
    expect(text).toContain('제2판 (2027. 6. 16.부터 적용)');
  });

  test('treats an aerial lift as a vehicle, without the payment guarantee', async () => {
    const text = await renderText(overrideTerms(CONTRACT, { equipment: { kind: 'aerial', tonnage: 3.5 } }));
    expect(text).toContain('장비 임대차계약서');
    expect(text).not.toMatch(/건설기계|지급보증/);
  });
});

describe('approval', () => {
  test('is absent from a draft', async () => {
    expect(await renderText(CONTRACT)).not.toContain('승인 기록');
  });

  test('names the approver in the approval box', async () => {
    const pages = await readPdfPages(await renderDocument({ ...CONTRACT, approval: APPROVAL }));
    expect(pages[0]?.text).toContain('정서연 2027. 6. 9.');
  });

  test('adds a last page with the approver, the time and the reviewed hash', async () => {
    const pages = await readPdfPages(await renderDocument({ ...CONTRACT, approval: APPROVAL }));
    expect(pages.at(-1)?.text).toContain('정서연 2027. 6. 9. 10:12');
    expect(pages.at(-1)?.text).toContain(APPROVAL.reviewedSha256);
  });

  test('notes a self-approval', async () => {
    expect(await renderText({ ...CONTRACT, approval: { ...APPROVAL, isSelfApproval: true } })).toContain('본인 승인');
  });

  test('the record says when the photo was masked after the approval', async () => {
    const approval = { ...APPROVAL, photoMaskedAt: new Date('2027-06-10T01:30:00Z') };
    expect(await renderText({ ...CONTRACT, approval })).toContain('2027. 6. 10. 10:30');
  });
});

describe('work plan', () => {
  test.each([
    ['excavator', '차량계 건설기계', '버킷 낙하'],
    ['dump', '차량계 건설기계', '적재함 불시 하강'],
    ['forklift', '차량계 하역운반기계등', '헤드가드'],
    ['aerial', '차량계 하역운반기계등', '과상승'],
    ['crane', '중량물 취급', '해지장치'],
    ['other', '일반 장비 작업', '제한속도'],
  ] as const)('uses the form and hazards of kind %s', async (kind, formName, hazard) => {
    expect(await listMissingTexts(overrideTerms(WORK_PLAN, { equipment: { kind } }), [formName, hazard])).toEqual([]);
  });

  test('asks the site for an answer that it has not supplied', async () => {
    expect(await renderText(WORK_PLAN)).toContain('작업방법 현장 확인 필요');
  });

  test('asks for a supervisor only where the machine needs one', async () => {
    const crane = overrideTerms(WORK_PLAN, { equipment: { kind: 'crane' } });
    expect(await renderText(crane)).toContain('작업지휘자 현장 확인 필요');
    expect(await renderText(WORK_PLAN)).not.toContain('작업지휘자 현장 확인 필요');
  });
});

describe('real-name card', () => {
  test('names the operator, the licence and the validity dates', async () => {
    const fields = [
      '운전원 이정훈',
      '010-3456-7890',
      '건설기계조종사면허 (굴착기)',
      '2028. 3. 31.까지',
      '유도자 최유진',
    ];
    expect(await listMissingTexts(REAL_NAME_CARD, fields)).toEqual([]);
  });

  test('stays on one page with long names', async () => {
    const name = '대한민국 종합건설 '.repeat(10);
    const input = overrideTerms(REAL_NAME_CARD, {
      site: { name, managerName: name },
      lessor: { companyName: name },
      operator: { name },
    });
    expect(await readPdfPages(await renderDocument(input))).toHaveLength(1);
  });
});

describe('signalman form', () => {
  test('marks the chosen signal methods', async () => {
    expect(await renderText(SIGNALMAN_FORM)).toContain('■ 수신호 ■ 무전 □ 호각');
  });

  test('leaves the person blank until the site names one', async () => {
    const workDetails = { ...WORK_DETAILS, signalmanName: null, signalmanCompany: null, signalmanPhone: null };
    expect(await renderText({ ...SIGNALMAN_FORM, workDetails })).toContain('소속 성명 연락처 담당 장비');
  });
});

describe('work report', () => {
  test('prints the day, the hours and who confirmed them', async () => {
    const fields = [
      '2027. 6. 15. (화)',
      '작업 구분 반일',
      '연장시간 1.5시간',
      '확인 김민준 (전자서명) 2027. 6. 15. 18:05',
    ];
    expect(await listMissingTexts(WORK_REPORT, fields)).toEqual([]);
  });

  test('includes the photo', async () => {
    const report = { ...WORK_REPORT.report, photoJpeg: await createJpeg() };
    expect(await readPdfPages(await renderDocument({ ...WORK_REPORT, report }))).toMatchObject([{ imageCount: 1 }]);
  });
});

describe('statement', () => {
  test('prints the rows, totals and due date that it is given', async () => {
    const fields = ['연장 1.5 93,750 140,625 14,062', '소계 1,090,625 109,062', '₩1,199,687', '지급 기한 2027. 7. 18.'];
    expect(await listMissingTexts(STATEMENT, fields)).toEqual([]);
  });

  test('lists unconfirmed reports after the total', async () => {
    expect(await renderText(STATEMENT)).toMatch(/합계 \(부가세 10% 포함\).*미확인 작업일보.*2027\. 6\. 16\./);
  });
});
