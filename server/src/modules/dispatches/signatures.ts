import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { DispatchSide } from '../../db/generated/schema.js';
import type { CurrentUser } from '../../http/authentication.js';

export async function signTerms(
  context: AppContext,
  transaction: Database,
  user: CurrentUser,
  { termsId, side }: { termsId: string; side: DispatchSide },
): Promise<void> {
  await transaction
    .insertInto('dispatchSignatures')
    .values({ termsId, side, userId: user.id, signerName: user.displayName, signedAt: context.clock.getNow() })
    .execute();
}
