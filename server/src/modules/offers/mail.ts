import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { Language } from '../../db/generated/schema.js';
import { formatDateRange, formatSeoulDateTime, formatWon } from '../../domain/korean-format.js';
import { createAppLink, type AppLinkTarget } from '../../mail/app-link.js';
import type { MailContent } from '../../mail/layout.js';
import { notifyUsers } from '../accounts/notify-users.js';
import { getCompanyContactId } from '../companies/read-members.js';

interface OfferMailValues {
  siteName: string;
  model: string;
  requesterName: string;
  supplierName: string;
  startDate: string;
  endDate: string;
  dailyRate: number;
  lapsesAt: Date;
}

type OfferTemplate = 'offerSent' | 'offerAccepted' | 'offerDeclined';

function describeJobInKorean(offer: OfferMailValues): string {
  return `${offer.siteName} · ${offer.model} · ${formatDateRange(offer)} · 일대 ${formatWon(offer.dailyRate)}`;
}

function describeJobInEnglish({ siteName, model, startDate, endDate, dailyRate }: OfferMailValues): string {
  return `${siteName} · ${model} · ${startDate} to ${endDate} · ₩${dailyRate.toLocaleString('en')} a day`;
}

const TEMPLATES: Record<OfferTemplate, Record<Language, (offer: OfferMailValues) => MailContent>> = {
  offerSent: {
    ko: (offer) => ({
      subject: `${offer.requesterName}에서 배차 제안이 왔어요`,
      paragraphs: [
        describeJobInKorean(offer),
        `${formatSeoulDateTime(offer.lapsesAt)}까지 장비로 앱에서 수락하거나 거절해 주세요.`,
      ],
    }),
    en: (offer) => ({
      subject: `New offer from ${offer.requesterName}`,
      paragraphs: [
        describeJobInEnglish(offer),
        `Accept or decline in the Jangbiro app by ${formatSeoulDateTime(offer.lapsesAt)} (Seoul time).`,
      ],
    }),
  },
  offerAccepted: {
    ko: (offer) => ({
      subject: `${offer.supplierName}에서 제안을 수락했어요`,
      paragraphs: [describeJobInKorean(offer), '배차가 확정됐어요. 장비로 앱에서 계약서와 서류를 확인해 주세요.'],
    }),
    en: (offer) => ({
      subject: `${offer.supplierName} accepted your offer`,
      paragraphs: [describeJobInEnglish(offer), 'The dispatch is scheduled. Its documents are in the Jangbiro app.'],
    }),
  },
  offerDeclined: {
    ko: (offer) => ({
      subject: `${offer.supplierName}에서 제안을 거절했어요`,
      paragraphs: [describeJobInKorean(offer), '장비로 앱에서 다른 장비를 선택해 주세요.'],
    }),
    en: (offer) => ({
      subject: `${offer.supplierName} declined your offer`,
      paragraphs: [describeJobInEnglish(offer), 'Pick another unit in the Jangbiro app.'],
    }),
  },
};

/** A new offer is announced to its supplier, and a reply to its sender's company. */
export async function enqueueOfferMail(
  context: AppContext,
  transaction: Database,
  template: OfferTemplate,
  offerId: string,
): Promise<void> {
  const offer = await transaction
    .selectFrom('offers')

    .innerJoin('dispatchRequests as request', 'request.id', 'offers.requestId')
    .innerJoin('sites', 'sites.id', 'request.siteId')
    .innerJoin('equipment', 'equipment.id', 'offers.equipmentId')
    .innerJoin('companies as requester', 'requester.id', 'request.companyId')
    .innerJoin('companies as supplier', 'supplier.id', 'equipment.companyId')
    .select(['offers.supplierId', 'offers.senderId', 'request.companyId', 'sites.name as siteName', 'equipment.model'])
    .select(['requester.name as requesterName', 'supplier.name as supplierName'])
    .select(['request.startDate', 'request.endDate', 'offers.dailyRate', 'offers.lapsesAt', 'offers.requestId'])
    .where('offers.id', '=', offerId)
    .executeTakeFirstOrThrow();

  const isForSupplier = template === 'offerSent';
  const userId = isForSupplier
    ? offer.supplierId
    : await getCompanyContactId(transaction, offer.companyId, offer.senderId);
  const target: AppLinkTarget = isForSupplier
    ? { resource: 'offers', id: offerId }
    : { resource: 'requests', id: offer.requestId };
  await notifyUsers(context, transaction, [userId], {
    template,
    createContent: (language) => ({
      ...TEMPLATES[template][language](offer),
      link: createAppLink(context.config, language, target),
    }),
  });
}
