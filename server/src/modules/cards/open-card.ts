import { getToday } from '../../clock.js';
import type { AppContext } from '../../context.js';
import type { DispatchStatus } from '../../db/generated/schema.js';
import type { DateRange } from '../../domain/calendar.js';
import { KOREAN_KIND_NAMES, type Verification } from '../../domain/equipment.js';
import { formatKoreanCapacity, formatSeoulDateTime } from '../../domain/korean-format.js';
import { getSurname } from '../../domain/names.js';
import { renderPublicPage, type PublicPage } from '../../http/public-page.js';
import type { RawResponse } from '../../http/raw-response.js';

const VISIBLE_PLATE_LENGTH = 4;

const UNKNOWN_CARD_PAGE: PublicPage = {
  icon: 'alert',
  tone: 'warning',
  title: '등록되지 않은 카드입니다',
  description: 'QR 코드를 다시 비추거나 현장 관리책임자에게 확인해 주세요.',
};

const VALID_SUMMARY: PublicPage = {
  icon: 'check',
  tone: 'success',
  title: '오늘 배차된 장비입니다',
  description: '장비와 운전원의 자격 서류가 모두 유효기간 안에 있습니다.',
};

const INVALID_SUMMARY: PublicPage = {
  icon: 'alert',
  tone: 'warning',
  title: '자격 서류를 확인해 주세요',
  description: '오늘 배차된 장비이지만 기한이 지났거나 확인되지 않은 서류가 있습니다.',
};

/** Returns `null` when the dispatch covers `today`. */
function describeInactiveDispatch(dispatch: DateRange & { status: DispatchStatus }, today: string): string | null {
  if (dispatch.status === 'cancelled') return '취소된 배차의 카드입니다.';
  if (today < dispatch.startDate) return '사용기간이 아직 시작되지 않았습니다.';
  return today > dispatch.endDate ? '사용기간이 끝난 카드입니다.' : null;
}

/** Compares the date as well, because `verification` is stale between midnight and the daily job. */
function isVerifiedOn(verification: Verification, validUntil: string | null, today: string): boolean {
  return verification === 'verified' && (validUntil === null || validUntil >= today);
}

function createCheckRow(label: string, isValid: boolean): { label: string; value: string; tone: PublicPage['tone'] } {
  return isValid ? { label, value: '유효', tone: 'success' } : { label, value: '확인 필요', tone: 'warning' };
}

/** Shows only enough of the plate and the name to match the page against the printed card. */
export async function openCard({ db, clock }: AppContext, cardToken: string): Promise<RawResponse> {
  const card = await db
    .selectFrom('dispatches')
    .innerJoin('equipment', 'equipment.id', 'dispatches.equipmentId')
    .innerJoin('operators', 'operators.id', 'dispatches.operatorId')
    .select([
      'dispatches.status',
      'startDate',
      'endDate',
      'kind',
      'tonnage',
      'plateNo',
      'operators.name as operatorName',
    ])
    .select(['equipment.verification as unitVerification', 'equipment.documentsValidUntil as unitValidUntil'])
    .select(['operators.verification as operatorVerification', 'operators.documentsValidUntil as operatorValidUntil'])
    .where('cardToken', '=', cardToken)
    .executeTakeFirst();
  if (!card) return renderPublicPage(UNKNOWN_CARD_PAGE, 404);

  const today = getToday(clock);
  const footnote = `${formatSeoulDateTime(clock.getNow())} 기준입니다.`;
  const description = describeInactiveDispatch(card, today);
  if (description) {
    return renderPublicPage({
      icon: 'clock',
      tone: 'neutral',
      title: '오늘 배차된 장비가 아닙니다',
      description,
      footnote,
    });
  }

  const isUnitValid = isVerifiedOn(card.unitVerification, card.unitValidUntil, today);
  const isOperatorValid = isVerifiedOn(card.operatorVerification, card.operatorValidUntil, today);
  return renderPublicPage({
    ...(isUnitValid && isOperatorValid ? VALID_SUMMARY : INVALID_SUMMARY),
    sections: [
      {
        title: '장비',
        rows: [
          { label: '장비명', value: `${KOREAN_KIND_NAMES[card.kind]} ${formatKoreanCapacity(card)}` },
          { label: '등록번호 끝자리', value: card.plateNo.slice(-VISIBLE_PLATE_LENGTH) },
          createCheckRow('등록 · 검사 · 보험', isUnitValid),
        ],
      },
      {
        title: '운전원',
        rows: [
          { label: '성명', value: `${getSurname(card.operatorName)}○○` },
          createCheckRow('면허 · 안전교육 · 신분증', isOperatorValid),
        ],
      },
    ],
    footnote: `${footnote} 서류의 제출 여부와 유효기간을 확인한 결과이며, 진위를 보증하지 않습니다.`,
  });
}
