import { randomInt, randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { AppContext } from '../../src/context.js';
import { runInTransaction } from '../../src/db/database.js';
import type { Role } from '../../src/domain/roles.js';
import { signAccessToken } from '../../src/http/access-token.js';
import type { CurrentUser } from '../../src/http/authentication.js';
import { TEST_PASSWORD } from '../test-logins.js';

export interface Account extends CurrentUser {
  phone: string;
  email: string;
  password: string;
  accessToken: string;
}

interface AccountOptions {
  roles: Role[];
  displayName?: string;
  phone?: string;
  email?: string;
  language?: 'ko' | 'en';
  /** Joins this company instead of owning a new one. */
  companyId?: string;
  companyName?: string;
}

const passwordHash = await hash(TEST_PASSWORD);

/** Inserts a user with an open session. */
export async function createAccount(context: AppContext, options: AccountOptions): Promise<Account> {
  const id = randomUUID();
  const sessionId = randomUUID();
  const now = context.clock.getNow();
  const {
    roles,
    language,
    displayName = '김민준',
    phone = `010${randomInt(20_000_000, 50_000_000)}`,
    email = `${id}@example.com`,
    companyId = randomUUID(),
    companyName = roles.includes('requester') ? '세진건설(주)' : '한울중기',
  } = options;
  const user = { id, displayName, phone, email, roles, companyId };

  await runInTransaction(context.db, async (transaction) => {
    if (!options.companyId) {
      await transaction
        .insertInto('companies')
        .values({ id: companyId, name: companyName, bizRegNo: '1234567891', ownerUserId: id, createdAt: now })
        .execute();
    }
    await transaction
      .insertInto('users')
      .values({ ...user, authId: phone, passwordHash, language, joinedCompanyAt: now, createdAt: now })
      .execute();
    await transaction.insertInto('sessions').values({ id: sessionId, userId: id }).execute();
  });
  return { ...user, sessionId, password: TEST_PASSWORD, accessToken: await signAccessToken(context.config, sessionId) };
}
