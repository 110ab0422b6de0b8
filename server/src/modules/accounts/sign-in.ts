import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { ApiError } from '../../http/api-error.js';
import { limitFailedAttempts } from './attempt-limit.js';
import { verifyPassword } from './credentials.js';
import { isEmailIdentifier, type Session, type SignInInput } from './schemas.js';
import { createSession } from './sessions.js';

function createWrongCredentialsError(): ApiError {
  return new ApiError('wrongCredentials', 'identifier or password is wrong.');
}

async function authenticateUser(context: AppContext, { identifier, password }: SignInInput): Promise<Session> {
  const user = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where(isEmailIdentifier(identifier) ? 'email' : 'phone', '=', identifier)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createWrongCredentialsError();

  return runInTransaction(context.db, async (transaction) => {
    // A password change or a deletion that committed during hashing must not leave this session open.
    const unchangedUser = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createWrongCredentialsError);
    return createSession(context, transaction, unchangedUser.id);
  });
}

export function signIn(context: AppContext, input: SignInInput, ipAddress: string | undefined): Promise<Session> {
  const subject = `password:${input.identifier}`;
  return limitFailedAttempts(context, { subject, ipAddress }, () => authenticateUser(context, input));
}
