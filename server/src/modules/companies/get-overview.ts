import type { AppContext } from '../../context.js';
import type { CurrentUser } from '../../http/authentication.js';
import type { CompanyOverview } from './schemas.js';

export async function getCompanyOverview({ db, clock }: AppContext, user: CurrentUser): Promise<CompanyOverview> {
  const { companyId } = user;
  const [{ ownerUserId }, { siteCount }, members, invitations] = await Promise.all([
    db.selectFrom('companies').select('ownerUserId').where('id', '=', companyId).executeTakeFirstOrThrow(),
    db
      .selectFrom('sites')
      .select(({ fn }) => fn.countAll<number>().as('siteCount'))
      .where('companyId', '=', companyId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('users')
      .select(['id', 'displayName', 'phone', 'email', 'roles', 'isSelfApprover'])
      .where('companyId', '=', companyId)
      .where('deletedAt', 'is', null)
      .orderBy('joinedCompanyAt')
      .execute(),
    db
      .selectFrom('invitations')
      .select(['id', 'email', 'role', 'expiresAt', 'invitedBy'])
      .where('companyId', '=', companyId)
      .where('expiresAt', '>', clock.getNow())
      .orderBy('createdAt')
      .execute(),
  ]);

  const isCallerOwner = ownerUserId === user.id;
  return {
    siteCount,
    members: members.map((member) => ({
      ...member,
      isOwner: member.id === ownerUserId,
      allowedActions: isCallerOwner && member.id !== user.id ? ['remove'] : [],
    })),
    invitations: invitations.map((invitation) => ({
      ...invitation,
      allowedActions: isCallerOwner || invitation.invitedBy === user.id ? ['revoke'] : [],
    })),
  };
}
