import type { AppContext } from '../../context.js';
import { getProvinceCode } from '../../domain/regions.js';
import type { CurrentUser } from '../../http/authentication.js';
import { isVisibleSite } from './access.js';
import { getSite } from './read-sites.js';
import type { Site, SiteInput } from './schemas.js';

function getSiteColumns(input: SiteInput): SiteInput & { region: string } {
  const hasGuarantor = input.guaranteeType === 'perSite' || input.guaranteeType === 'perContract';
  return {
    ...input,
    region: getProvinceCode(input.district),
    guarantor: hasGuarantor ? input.guarantor : null,
    guaranteeNo: hasGuarantor ? input.guaranteeNo : null,
  };
}

export async function createSite({ db, clock }: AppContext, user: CurrentUser, input: SiteInput): Promise<Site> {
  const { id } = await db
    .insertInto('sites')
    .values({ ...getSiteColumns(input), companyId: user.companyId, createdBy: user.id, createdAt: clock.getNow() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return getSite(db, user, id);
}

/** Signed contracts keep the site details that they were signed with. */
export async function updateSite(
  { db }: AppContext,
  user: CurrentUser,
  siteId: string,
  input: SiteInput,
): Promise<Site> {
  await db
    .updateTable('sites')
    .set(getSiteColumns(input))
    .where('id', '=', siteId)
    .where(isVisibleSite(user))
    .execute();
  return getSite(db, user, siteId);
}
