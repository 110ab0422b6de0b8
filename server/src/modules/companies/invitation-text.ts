import type { RawResponse } from '../../http/raw-response.js';
import type { MailContent } from '../../mail/layout.js';
import type { Account } from '../accounts/schemas.js';
import { renderAppLinkPage } from '../app-links/app-link-page.js';
import { formatInvitationCode } from './invitation-code.js';
import type { InvitedRole } from './schemas.js';

export const INVITATION_LIFETIME_DAYS = 7;

const KOREAN_ROLE_NAMES: Record<InvitedRole, string> = { approver: '결재자', requester: '현장 관리자' };
const ENGLISH_ROLE_NAMES: Record<InvitedRole, string> = { approver: 'an approver', requester: 'a requester' };

/** The link leads to a web page, because mail clients remove links with an app's own scheme. */
export function createInvitationMail(
  inviter: Account,
  role: InvitedRole,
  code: string,
  publicUrl: string,
): MailContent {
  const url = `${publicUrl}/invitations/${code}`;
  const { displayName, company } = inviter;
  if (inviter.language === 'ko') {
    return {
      subject: `${company.name}에서 장비로 초대장을 보냈어요`,
      paragraphs: [
        `${displayName} 님이 ${company.name}의 ${KOREAN_ROLE_NAMES[role]}로 초대했어요.`,
        `가입할 때나 내 정보 화면에서 아래 코드를 입력해 주세요. ${INVITATION_LIFETIME_DAYS}일 안에 한 번만 쓸 수 있어요.`,
      ],
      code: formatInvitationCode(code),
      link: { label: '초대 열기', url },
    };
  }
  return {
    subject: `Join ${company.name} on Jangbiro`,
    paragraphs: [
      `${displayName} invited you to ${company.name} as ${ENGLISH_ROLE_NAMES[role]}.`,
      `Enter this code when you sign up, or in Profile. It works once, within ${INVITATION_LIFETIME_DAYS} days.`,
    ],
    code: formatInvitationCode(code),
    link: { label: 'Open the invitation', url },
  };
}

export function renderInvitationPage(code: string): RawResponse {
  return renderAppLinkPage(`invitations/${code}`, {
    subject: '장비로 초대 · Jangbiro invitation',
    paragraphs: [
      '장비로 앱이 설치된 휴대폰에서 아래 버튼을 누르거나, 앱에 이 코드를 입력해 주세요.',
      'Tap the button on a phone that has Jangbiro, or enter this code in the app.',
    ],
    code: formatInvitationCode(code),
  });
}
