import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/generated/schema.js';
import type { CurrentUser } from '../../http/authentication.js';

type Member = Pick<CurrentUser, 'id' | 'companyId'>;

export function selectColleagueIds(db: Database, user: Member): SelectQueryBuilder<DB, 'users', { id: string }> {
  return db
    .selectFrom('users')
    .select('users.id')
    .where('users.companyId', '=', user.companyId)
    .where('users.id', '!=', user.id)
    .where('users.deletedAt', 'is', null);
}

export async function hasColleagues(db: Database, user: Member): Promise<boolean> {
  return (await selectColleagueIds(db, user).limit(1).executeTakeFirst()) !== undefined;
}

/** Returns whom to tell about the company's work: `userId` while that account is a member, and otherwise the owner. */
export async function getCompanyContactId(db: Database, companyId: string, userId: string | null): Promise<string> {
  const { memberId, ownerUserId } = await db
    .selectFrom('companies')
    .leftJoin('users', (join) =>
      join.onRef('users.companyId', '=', 'companies.id').on('users.id', '=', userId).on('users.deletedAt', 'is', null),
    )
    .select(['users.id as memberId', 'companies.ownerUserId'])
    .where('companies.id', '=', companyId)
    .executeTakeFirstOrThrow();
  return memberId ?? ownerUserId;
}

export async function listApproverIds(db: Database, companyId: string): Promise<string[]> {
  const approvers = await db
    .selectFrom('users')
    .select('id')
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null)
    .where(sql<boolean>`'approver' = any(roles)`)
    .execute();
  return approvers.map(({ id }) => id);
}
