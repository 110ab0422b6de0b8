import type { TFunction } from 'i18next';
import type { Formatters } from '@/hooks/useFormatters';
import type { Schema } from '@/services/apiTypes';
import { formatPlateNo } from '@/utils/fleet';
import { formatBizRegNo, formatPhoneNumber } from '@/utils/numbers';

type Terms = Schema<'TermsSnapshot'>;
type DescribedFields = Record<Schema<'TermsField'>, { label: string; values: (string | null)[] }>;

export interface TermsChange {
  label: string;
  before: string;
  after: string;
}

function listPartyValues(party: Schema<'ContractParty'>): (string | null)[] {
  const { companyName, bizRegNo, representativeName, address, contactName, phone } = party;
  return [
    companyName,
    formatBizRegNo(bizRegNo),
    representativeName,
    address,
    contactName,
    phone && formatPhoneNumber(phone),
  ];
}

function describeFields(
  { hire, site, equipment, operator, lessor, lessee }: Terms,
  t: TFunction,
  formatters: Formatters,
): DescribedFields {
  const { formatDate, formatWon, formatTimeRange, formatEquipment } = formatters;
  const describeExpiry = (docType: 'inspection' | 'insurance', date: string | null): string | null =>
    date && `${t(`common.qualDocTypes.${docType}`)} ${formatDate(date, 'long')}`;

  return {
    startDate: { label: t('requests.form.startDate'), values: [formatDate(hire.startDate, 'weekday')] },
    endDate: { label: t('requests.form.endDate'), values: [formatDate(hire.endDate, 'weekday')] },
    hours: { label: t('requests.terms.hours'), values: [formatTimeRange(hire.hours)] },
    dailyRate: { label: t('common.dailyRate'), values: [formatWon(hire.dailyRate)] },
    overtimeRate: { label: t('requests.form.overtimeRate'), values: [formatWon(hire.overtimeRate)] },
    paymentDays: {
      label: t('requests.terms.payment'),
      values: [t('requests.terms.paymentValue', { count: hire.paymentDays })],
    },
    transportFee: { label: t('requests.terms.transport'), values: [formatWon(hire.transportFee)] },
    transportPayer: {
      label: t('requests.form.transportPayer'),
      values: [t(`requests.terms.paidBy.${hire.transportPayer}`)],
    },
    fuelPayer: { label: t('requests.terms.fuel'), values: [t(`requests.terms.paidBy.${hire.fuelPayer}`)] },
    signalman: {
      label: t('requests.terms.signalman'),
      values: [hire.signalman ? t('requests.terms.signalmanProvided') : null],
    },
    notes: { label: t('requests.terms.notes'), values: [hire.notes] },
    operator: {
      label: t('dispatches.overview.operator'),
      values: [operator.name, operator.phone && formatPhoneNumber(operator.phone)],
    },
    lessor: { label: t('dispatches.revision.lessorDetails'), values: listPartyValues(lessor) },
    lessee: { label: t('dispatches.revision.lesseeDetails'), values: listPartyValues(lessee) },
    site: {
      label: t('dispatches.revision.siteDetails'),
      values: [
        site.name,
        site.address,
        site.clientName,
        site.managerName,
        formatPhoneNumber(site.managerPhone),
        t(`common.guaranteeTypes.${site.guaranteeType}`),
        site.guarantor,
        site.guaranteeNo,
      ],
    },
    equipment: {
      label: t('dispatches.overview.equipment'),
      values: [
        formatEquipment(equipment.kind, equipment.tonnage),
        equipment.model,
        formatPlateNo(equipment.plateNo),
        describeExpiry('inspection', equipment.inspectionExpiresOn),
        describeExpiry('insurance', equipment.insuranceExpiresOn),
      ],
    },
  };
}

/** Describes each changed field before and after. Of a field with several parts, only the parts that differ are shown. */
export function listTermsChanges(
  { before, after, fields }: { before: Terms; after: Terms; fields: Schema<'TermsField'>[] },
  t: TFunction,
  formatters: Formatters,
): TermsChange[] {
  const beforeFields = describeFields(before, t, formatters);
  const afterFields = describeFields(after, t, formatters);
  const joinDifferences = (values: (string | null)[], otherValues: (string | null)[]): string =>
    values.filter((value, index) => value && value !== otherValues[index]).join(' · ') || t('common.none');

  return fields.map((field) => ({
    label: beforeFields[field].label,
    before: joinDifferences(beforeFields[field].values, afterFields[field].values),
    after: joinDifferences(afterFields[field].values, beforeFields[field].values),
  }));
}
